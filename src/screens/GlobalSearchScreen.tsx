import { useEffect, type ReactElement } from 'react';
import Screen from '../components/Screen';
import SearchPane from '../components/search/SearchPane';
import type { ScreenProps } from '../navigation/routes';
import { searchActions } from '../search/searchSlice';
import { useAppDispatch } from '../store/hooks';

export default function GlobalSearchScreen({
  navigation,
}: ScreenProps<'GlobalSearch'>): ReactElement {
  const dispatch = useAppDispatch();

  // iOS's back swipe removes the route without going through the store.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        dispatch(searchActions.searchClosed());
      }),
    [navigation, dispatch],
  );

  return (
    <Screen>
      <SearchPane />
    </Screen>
  );
}
