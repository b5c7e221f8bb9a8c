import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openSearchResult } from '../../search/openSearch';
import type { MatchRow } from '../../search/resultRows';
import { useAppDispatch } from '../../store/hooks';
import type { Palette } from '../../theme/palette';
import { MIN_TOUCH_TARGET, radius, space } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import AppText from '../AppText';
import Touchable from '../Touchable';
import HighlightedText from './HighlightedText';
import { useIsRowSelected } from './useIsRowSelected';

interface MatchRowViewProps {
  row: MatchRow;
  query: string;
}

export default function MatchRowView({
  row,
  query,
}: MatchRowViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles(buildStyles);
  const isSelected = useIsRowSelected(row);

  return (
    <Touchable
      isCurrent={isSelected}
      onPress={() => void dispatch(openSearchResult(row))}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.columns}>
        <AppText
          aria-label={`Line ${row.range.line}:`}
          variant="caption"
          color="onSurfaceVariant"
          style={styles.lineNumber}
        >
          {row.range.line}
        </AppText>
        <AppText variant="secondary" numberOfLines={3} style={styles.snippet}>
          <HighlightedText text={row.snippet} query={query} />
        </AppText>
      </View>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      justifyContent: 'center',
      minHeight: MIN_TOUCH_TARGET,
      marginHorizontal: space.xs,
      padding: space.sm,
      borderRadius: radius.banner,
    },
    selected: { backgroundColor: palette.primaryContainer },
    columns: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
    lineNumber: {
      minWidth: space.xxl,
      textAlign: 'right',
      fontVariant: ['tabular-nums'],
    },
    snippet: { flex: 1 },
  });
