import { FlashList } from '@shopify/flash-list';
import Equal from 'lucide-react-native/icons/equal';
import Info from 'lucide-react-native/icons/info';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { compareTexts } from '../../diff/diffRows';
import type { Palette } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { formatCount } from '../../utils/format';
import AppText from '../AppText';
import Banner from '../Banner';
import DocumentSurface from '../DocumentSurface';
import EmptyState from '../EmptyState';
import DiffLine from './DiffLine';

interface DiffSide {
  /** Completes "In …". */
  name: string;
  text: string;
}

interface DiffViewProps {
  base: DiffSide;
  /** Its own lines show as added. It is shown whole if the two differ too much. */
  subject: DiffSide;
}

export default function DiffView({
  base,
  subject,
}: DiffViewProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { outcome, rows } = useMemo(
    () => compareTexts(base.text, subject.text),
    [base.text, subject.text],
  );

  return (
    <>
      {outcome === 'tooDifferent' && (
        <Banner
          tone="info"
          icon={Info}
          message={`There are too many differences to mark, so ${subject.name} is shown whole.`}
          style={styles.notice}
        />
      )}
      {outcome === 'different' && (
        <View style={[styles.notice, styles.legend]}>
          <View style={styles.legendItem}>
            <DiffLine row={{ type: 'added', text: `In ${subject.name}` }} />
          </View>
          <View style={styles.legendItem}>
            <DiffLine row={{ type: 'removed', text: `In ${base.name}` }} />
          </View>
        </View>
      )}
      <DocumentSurface>
        {outcome === 'equal' ? (
          <EmptyState
            icon={Equal}
            title="No differences"
            message={`The text of ${subject.name} is the same as ${base.name}.`}
          />
        ) : (
          <FlashList
            data={rows}
            tabIndex={0}
            getItemType={row => row.type}
            contentContainerStyle={styles.list}
            renderItem={({ item }) =>
              item.type === 'gap' ? (
                <AppText
                  variant="caption"
                  color="onSurfaceVariant"
                  style={styles.gap}
                >
                  {formatCount(item.lineCount, 'unchanged line')}
                </AppText>
              ) : (
                <DiffLine row={item} />
              )
            }
          />
        )}
      </DocumentSurface>
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    notice: { marginHorizontal: space.lg, marginBottom: space.md },
    legend: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    legendItem: { overflow: 'hidden', borderRadius: radius.full },
    list: { paddingVertical: space.xl },
    gap: {
      marginVertical: space.sm,
      paddingVertical: 6,
      textAlign: 'center',
      backgroundColor: palette.surfaceContainerLow,
    },
  });
