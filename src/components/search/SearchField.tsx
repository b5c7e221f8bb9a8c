import { useIsFocused } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { searchActions } from '../../search/searchSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radius, space } from '../../theme/tokens';
import IconButton from '../IconButton';
import TextField from '../TextField';

export default function SearchField(): ReactElement {
  const dispatch = useAppDispatch();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const query = useAppSelector(state => state.search.query);
  const isFocusRequested = useAppSelector(
    state => state.search.isFocusRequested,
  );
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (isFocusRequested && isScreenFocused) {
      inputRef.current?.focus();
      dispatch(searchActions.fieldFocused());
    }
  }, [isFocusRequested, isScreenFocused, dispatch]);

  function clearQuery(): void {
    dispatch(searchActions.queryChanged(''));
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      variant="search"
      label="Search all folders"
      value={query}
      // A native input ignores `focus` until its screen is attached to the window.
      autoFocus={isFocusRequested && isScreenFocused}
      autoCapitalize="none"
      enterKeyHint="search"
      onChangeText={text => dispatch(searchActions.queryChanged(text))}
      onKeyPress={({ nativeEvent }) => {
        if (nativeEvent.key === 'Escape') {
          dispatch(searchActions.searchClosed());
        }
      }}
      leading={
        <IconButton
          icon={ArrowLeft}
          label="Back"
          onPress={() => dispatch(searchActions.searchClosed())}
          style={styles.button}
        />
      }
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={clearQuery}
            style={styles.button}
          />
        )
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginTop: space.xs, marginHorizontal: space.lg },
  button: { borderRadius: radius.full },
});
