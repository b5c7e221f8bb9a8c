import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import {
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import type { FindDirection } from '../../bridge/findApi';
import { notifyEditor } from '../../editor/editorCalls';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import { viewActions } from '../../view/viewSlice';
import { useScaledPaneWidth } from '../document/useScaledPaneWidth';
import IconButton from '../IconButton';
import TextField from '../TextField';
import { replaceAllMatches, returnToEditor } from './findActions';
import FindOptions from './FindOptions';
import MatchCount from './MatchCount';
import ReplaceButtons from './ReplaceButtons';
import { useFindQuery } from './useFindQuery';

const MIN_SINGLE_ROW_WIDTH = 660;
// Below this width the toggles would leave no room for the query, and move to the second row.
const MIN_INLINE_OPTIONS_WIDTH = 360;
// The editor compiles the query to a regular expression, whose size is limited.
const MAX_QUERY_LENGTH = 1000;

export default function FindBar(): ReactElement {
  const dispatch = useAppDispatch();
  const isWideLayout = useIsWideLayout();
  const paneWidth = useScaledPaneWidth();
  const requestCount = useAppSelector(state => state.view.findRequestCount);
  const hasMatches = useAppSelector(state =>
    Boolean(state.editor.findStatus?.matchCount),
  );
  const { query, suggestedText, updateQuery } = useFindQuery();
  const [replacement, setReplacement] = useState('');
  const queryField = useRef<ComponentRef<typeof TextInput>>(null);

  useEffect(() => queryField.current?.focus(), [requestCount]);

  const isSingleRow = paneWidth >= MIN_SINGLE_ROW_WIDTH;
  const isNarrow = paneWidth < MIN_INLINE_OPTIONS_WIDTH;
  const groupStyle = [styles.group, isSingleRow && styles.fill];

  function selectMatch(direction: FindDirection): void {
    dispatch(notifyEditor('selectMatch', direction));
  }

  function replaceMatch(): void {
    dispatch(notifyEditor('replaceMatch', replacement));
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    // Only a DOM key event has the modifier and the composition state.
    const {
      key,
      shiftKey,
      isComposing,
    }: Partial<Pick<KeyboardEvent, 'key' | 'shiftKey' | 'isComposing'>> =
      event.nativeEvent;
    if (isComposing) {
      return;
    }
    if (key === 'Escape') {
      dispatch(returnToEditor());
    } else if (key === 'Enter' && shiftKey) {
      event.preventDefault();
      selectMatch('previous');
    }
  }

  const fieldProps = {
    variant: 'compact',
    autoCapitalize: 'none',
    submitBehavior: 'submit',
    onKeyPress: handleKeyPress,
    style: styles.fill,
  } as const;
  const options = <FindOptions query={query} onChange={updateQuery} />;
  const closeButton = (
    <IconButton
      icon={X}
      label="Close"
      onPress={() => dispatch(viewActions.findVisibilityChanged(false))}
    />
  );

  return (
    <View
      style={[
        styles.bar,
        isSingleRow && styles.singleRow,
        isWideLayout && styles.wideBar,
      ]}
    >
      <View style={groupStyle}>
        <TextField
          // Mounting the field anew selects the suggestion, so that typing replaces it.
          key={suggestedText}
          {...fieldProps}
          ref={queryField}
          label="Find"
          value={query.text}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          selectTextOnFocus={query.text !== ''}
          enterKeyHint="search"
          onChangeText={text => updateQuery({ text })}
          onSubmitEditing={() => selectMatch('next')}
          trailing={
            <>
              {query.text !== '' && <MatchCount />}
              {!isNarrow && options}
            </>
          }
        />
        <IconButton
          icon={ChevronUp}
          label="Previous match"
          disabled={!hasMatches}
          onPress={() => selectMatch('previous')}
        />
        <IconButton
          icon={ChevronDown}
          label="Next match"
          disabled={!hasMatches}
          onPress={() => selectMatch('next')}
        />
        {isNarrow && closeButton}
      </View>
      <View style={groupStyle}>
        <TextField
          {...fieldProps}
          label="Replace with"
          placeholder={isNarrow ? 'Replace' : 'Replace with'}
          value={replacement}
          onChangeText={setReplacement}
          onSubmitEditing={replaceMatch}
        />
        {isNarrow && options}
        <ReplaceButtons
          hasTextLabels={!isNarrow}
          disabled={!hasMatches}
          onReplace={replaceMatch}
          onReplaceAll={() => void dispatch(replaceAllMatches(replacement))}
        />
        {!isNarrow && closeButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 6,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingBottom: 10,
  },
  singleRow: { flexDirection: 'row', paddingBottom: 6 },
  wideBar: { paddingLeft: 0, paddingRight: 0, paddingBottom: 10 },
  group: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
