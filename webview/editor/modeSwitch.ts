import { Compartment, type Extension } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import type { EditorMode } from '../../src/bridge/editorApi';
import { plainMode } from './plainMode';
import { richMode } from './rich/richMode';
import { restoreScrollLine } from './scrollLine';

const modeExtensions: Record<EditorMode, Extension> = {
  rich: richMode,
  plain: plainMode,
};

interface ModeSwitch {
  /** Returns the current mode, for the state of a newly loaded document. */
  createExtension: () => Extension;
  setMode: (mode: EditorMode) => void;
}

export function createModeSwitch(view: EditorView): ModeSwitch {
  const compartment = new Compartment();
  let currentMode: EditorMode = 'rich';
  return {
    createExtension: () => compartment.of(modeExtensions[currentMode]),
    setMode: mode => {
      if (mode !== currentMode) {
        currentMode = mode;
        view.dispatch({
          effects: compartment.reconfigure(modeExtensions[mode]),
        });
        restoreScrollLine(view);
      }
    },
  };
}
