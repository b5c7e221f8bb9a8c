import type { EditorState, Extension } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';

/** Reports `getValue` for a newly loaded document, and then each time that its JSON form changes. */
export function createStateReporter<Value>(
  getValue: (state: EditorState) => Value,
  reportValue: (value: Value) => void,
): Extension {
  return ViewPlugin.define(view => {
    let reportedJson = '';

    function reportIfChanged(state: EditorState): void {
      const value = getValue(state);
      const json = JSON.stringify(value);
      if (json !== reportedJson) {
        reportedJson = json;
        reportValue(value);
      }
    }

    reportIfChanged(view.state);
    return {
      update({ state, startState }) {
        if (state !== startState) {
          reportIfChanged(state);
        }
      },
    };
  });
}
