import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import DocumentPane from '../components/document/DocumentPane';
import Screen from '../components/Screen';
import { navigateBack } from '../document/openDocument';
import { selectActiveUri, selectHasPreviousFile } from '../document/selectors';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { viewActions } from '../view/viewSlice';

export default function DocumentScreen({
  navigation,
}: ScreenProps<'Document'>): ReactElement {
  const dispatch = useAppDispatch();
  const uri = useAppSelector(selectActiveUri);
  const isFindOpen = useAppSelector(state => state.view.isFindOpen);
  const hasPreviousFile = useAppSelector(selectHasPreviousFile);

  // Back goes through the store, which removes this screen once the editor's last edits have
  // arrived. iOS's swipe is left to finish by itself: the page stays mounted until it has.
  usePreventRemove(
    isFindOpen || hasPreviousFile || Platform.OS !== 'ios',
    () => undefined,
  );
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isFindOpen) {
          dispatch(viewActions.findVisibilityChanged(false));
        } else {
          void dispatch(navigateBack());
        }
      }),
    [navigation, dispatch, isFindOpen],
  );

  return <Screen>{uri !== null && <DocumentPane uri={uri} />}</Screen>;
}
