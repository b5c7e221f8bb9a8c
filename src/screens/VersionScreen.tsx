import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import DetailScreen from '../components/DetailScreen';
import DiffView from '../components/diff/DiffView';
import LoadedContent from '../components/LoadedContent';
import SurfaceFooter from '../components/SurfaceFooter';
import { useThunkResult } from '../components/useThunkResult';
import { selectActiveText } from '../document/selectors';
import { readVersionText, restoreVersion } from '../history/versions';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { space } from '../theme/tokens';
import { formatDay, formatTimeOfDay } from '../utils/format';

export default function VersionScreen({
  navigation,
  route,
}: ScreenProps<'Version'>): ReactElement {
  const dispatch = useAppDispatch();
  const { snapshot } = route.params;
  const result = useThunkResult(readVersionText(snapshot));
  const currentText = useAppSelector(selectActiveText);

  async function restoreText(text: string): Promise<void> {
    // The editor gets the edit only after its screen is on top again, where its page is running.
    navigation.popTo('Document');
    await dispatch(restoreVersion(text));
  }

  function renderVersion(text: string): ReactElement {
    return (
      <>
        <DiffView
          base={{ name: 'the current text', text: currentText }}
          subject={{ name: 'this version', text }}
        />
        <SurfaceFooter>
          {text !== currentText && (
            <Button
              label="Restore this version"
              icon={RotateCcwClock}
              variant="filled"
              onPress={() => void restoreText(text)}
              style={styles.restoreButton}
            />
          )}
        </SurfaceFooter>
      </>
    );
  }

  return (
    <DetailScreen
      title={`${formatDay(snapshot.createdAt)}, ${formatTimeOfDay(snapshot.createdAt)}`}
    >
      <LoadedContent
        result={result}
        subject="this version"
        renderValue={renderVersion}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  restoreButton: { alignSelf: 'center', marginVertical: space.md },
});
