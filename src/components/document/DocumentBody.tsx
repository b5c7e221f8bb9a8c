import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { selectIsDocumentReady } from '../../document/selectors';
import { useAppSelector } from '../../store/hooks';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import { clampNumber } from '../../utils/clampNumber';
import { selectLayout } from '../../view/selectors';
import DocumentSurface from '../DocumentSurface';
import EditorPage from './EditorPage';
import LoadErrorState from './LoadErrorState';
import OpeningState from './OpeningState';
import PreviewPage from './PreviewPage';
import SplitDivider from './SplitDivider';

const MIN_SPLIT_RATIO = 0.2;

interface DocumentBodyProps {
  uri: string;
}

/** The editor stays mounted in every layout. The preview mounts when it is first needed. */
export default function DocumentBody({ uri }: DocumentBodyProps): ReactElement {
  const layout = useAppSelector(state =>
    selectIsDocumentReady(state) ? selectLayout(state) : null,
  );
  const loadError = useAppSelector(state => state.document.loadError);
  const windowSize = useWindowDimensions();
  // A phone in landscape has no height to stack two panes in.
  const isSideBySide =
    useIsWideLayout() || windowSize.width > 1.5 * windowSize.height;
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [splitRatio, setSplitRatio] = useState(0.5);
  const [isPreviewMounted, setIsPreviewMounted] = useState(false);

  const isSplit = layout === 'split';
  const isPreviewVisible = isSplit || layout === 'preview';
  if (isPreviewVisible && !isPreviewMounted) {
    setIsPreviewMounted(true);
  }

  function moveDivider(distance: number): void {
    const length = isSideBySide ? size.width : size.height;
    setSplitRatio(ratio =>
      clampNumber(
        ratio + distance / length,
        MIN_SPLIT_RATIO,
        1 - MIN_SPLIT_RATIO,
      ),
    );
  }

  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.body, isSideBySide && styles.sideBySide]}
    >
      <DocumentSurface
        isHidden={!isSplit && layout !== 'editor'}
        hasRoundBottom={isSplit && !isSideBySide}
        flex={isSplit ? splitRatio : 1}
      >
        <EditorPage />
      </DocumentSurface>
      {isSplit && (
        <SplitDivider
          isSideBySide={isSideBySide}
          ratio={splitRatio}
          onMove={moveDivider}
        />
      )}
      {isPreviewMounted && (
        <DocumentSurface
          isHidden={!isPreviewVisible}
          flex={isSplit ? 1 - splitRatio : 1}
        >
          <PreviewPage />
        </DocumentSurface>
      )}
      {layout === null && (
        <DocumentSurface>
          {loadError ? (
            <LoadErrorState uri={uri} error={loadError} />
          ) : (
            <OpeningState />
          )}
        </DocumentSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
