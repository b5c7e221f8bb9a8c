import { useState, type ReactElement } from 'react';
import { selectIsDocumentReady } from '../../document/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectLayout } from '../../view/selectors';
import { TABLE_ITEMS } from './tableItems';
import { MATH_ITEMS, TEXT_ITEMS } from './textItems';
import ToolbarRow from './ToolbarRow';
import { useDelayedRelease } from './useDelayedRelease';

// Spans the gap between a blur and the next focus, which can cross the bridge.
const HIDE_DELAY_MS = 100;

const ITEMS_BY_CONTEXT = {
  text: TEXT_ITEMS,
  table: TABLE_ITEMS,
  math: MATH_ITEMS,
};

/** Shows while the editor has focus, and while a keyboard user is in the toolbar itself. */
export default function FormattingToolbar(): ReactElement | null {
  const isEditorVisible = useAppSelector(
    state => selectIsDocumentReady(state) && selectLayout(state) !== 'preview',
  );
  const isEditorFocused = useAppSelector(state => state.editor.isFocused);
  const context = useAppSelector(
    state => state.editor.formatState?.context ?? 'text',
  );
  const [hasFocus, setHasFocus] = useState(false);
  const isInUse = useDelayedRelease(isEditorFocused || hasFocus, HIDE_DELAY_MS);

  // A button that unmounts with focus reports no blur.
  if (hasFocus && !isEditorVisible) {
    setHasFocus(false);
  }
  if (!isEditorVisible || !isInUse) {
    return null;
  }
  return (
    <ToolbarRow
      key={context}
      items={ITEMS_BY_CONTEXT[context]}
      hasFocus={hasFocus}
      onFocusChange={setHasFocus}
    />
  );
}
