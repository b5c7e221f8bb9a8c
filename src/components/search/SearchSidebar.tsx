import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { selectActiveUri } from '../../document/selectors';
import { searchActions } from '../../search/searchSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import SearchPane from './SearchPane';

/** Both the Library and the Document screen have a sidebar. Only the focused one renders the results. */
export default function SearchSidebar(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsFocused();
  const hasDocument = useAppSelector(state => selectActiveUri(state) !== null);

  // The sidebar is not a route, so Android's Back would leave the app from here.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isScreenFocused || hasDocument) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dispatch(searchActions.searchClosed());
        return true;
      },
    );
    return () => subscription.remove();
  }, [isScreenFocused, hasDocument, dispatch]);

  return isScreenFocused ? <SearchPane /> : null;
}
