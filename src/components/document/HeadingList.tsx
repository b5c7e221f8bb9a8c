import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Heading } from '../../bridge/editorApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MIN_TOUCH_TARGET, radius, space } from '../../theme/tokens';
import { scrollToLine } from '../../view/scrollSync';
import AppText from '../AppText';
import ListRow from '../ListRow';
import { useEnclosingModal } from '../modal/useModalTransition';

const INDENT_PER_LEVEL = 18;
const MAX_WINDOW_FRACTION = 0.62;

interface HeadingListProps {
  headings: Heading[];
}

export default function HeadingList({
  headings,
}: HeadingListProps): ReactElement {
  const dispatch = useAppDispatch();
  const { dismissModal } = useEnclosingModal();
  const windowSize = useWindowDimensions();
  const scrollLine = useAppSelector(state => state.view.prefs.scrollLine);

  // A heading that follows the blank line at the top edge is the one being read.
  const currentIndex = headings.findLastIndex(
    ({ line }) => line <= scrollLine + 1,
  );
  const topLevel = headings.reduce(
    (minLevel, { level }) => Math.min(minLevel, level),
    Infinity,
  );
  const rowHeight = MIN_TOUCH_TARGET * Math.max(windowSize.fontScale, 1);
  const height = Math.min(
    headings.length * rowHeight,
    windowSize.height * MAX_WINDOW_FRACTION,
  );
  const isCurrentBelowFold = (currentIndex + 1) * rowHeight > height;

  function selectHeading({ line }: Heading): void {
    dispatch(scrollToLine(line));
    dismissModal();
  }

  return (
    <View style={[styles.list, { height }]}>
      <FlashList
        data={headings}
        initialScrollIndex={isCurrentBelowFold ? currentIndex - 2 : undefined}
        renderItem={({ item, index }) => (
          <ListRow
            title={item.text || 'Untitled'}
            titleVariant={item.level === topLevel ? 'bodyStrong' : undefined}
            isSelected={index === currentIndex}
            trailing={
              <AppText
                variant="caption"
                color="onSurfaceVariant"
              >{`H${item.level}`}</AppText>
            }
            onPress={() => selectHeading(item)}
            style={[
              styles.row,
              {
                paddingLeft:
                  space.lg + (item.level - topLevel) * INDENT_PER_LEVEL,
              },
            ]}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginBottom: space.lg },
  row: { marginHorizontal: space.sm, borderRadius: radius.banner },
});
