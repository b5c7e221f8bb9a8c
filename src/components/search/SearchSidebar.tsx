import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { selectActiveUri } from '../../document/selectors';
import { searchActions } from '../../search/searchSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import SearchPane from './SearchPane';

export default function SearchSidebar(): ReactElement {
  const dispatch = useAppDispatch();
  const hasDocument = useAppSelector(state => selectActiveUri(state) !== null);

  // The sidebar is not a route, so Android's Back would leave the app from here.
  useEffect(() => {
    if (Platform.OS !== 'android' || hasDocument) {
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
  }, [hasDocument, dispatch]);

  return <SearchPane />;
}
