import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import DetailScreen from '../components/DetailScreen';
import DiffView from '../components/diff/DiffView';
import EmptyState from '../components/EmptyState';
import LoadedContent from '../components/LoadedContent';
import SurfaceFooter from '../components/SurfaceFooter';
import { useThunkResult } from '../components/useThunkResult';
import { readConflictOriginal } from '../document/conflictOriginal';
import { isLoadError, type LoadError } from '../document/model';
import { selectActiveText } from '../document/selectors';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import type { FormattedText } from '../text/textCodec';

export default function ConflictComparisonScreen({
  route,
}: ScreenProps<'ConflictComparison'>): ReactElement {
  const result = useThunkResult(readConflictOriginal(route.params.copyUri));
  const copyText = useAppSelector(selectActiveText);

  function renderComparison(original: FormattedText | LoadError): ReactElement {
    if (isLoadError(original)) {
      return (
        <EmptyState
          icon={FileX}
          isError
          title="Couldn't read the original"
          message={
            original.code === 'notFound'
              ? 'It was deleted, moved or renamed.'
              : 'Open it from its folder to see why.'
          }
          action={{ label: 'Try again', onPress: result.reloadValue }}
        />
      );
    }
    return (
      <>
        <DiffView
          base={{ name: 'the original', text: original.text }}
          subject={{ name: 'your copy', text: copyText }}
        />
        <SurfaceFooter />
      </>
    );
  }

  return (
    <DetailScreen title="Compare with original">
      <LoadedContent
        result={result}
        subject="the original"
        renderValue={renderComparison}
      />
    </DetailScreen>
  );
}
