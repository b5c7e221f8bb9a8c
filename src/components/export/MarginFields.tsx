import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  MARGIN_RANGE,
  MARGIN_SIDES,
  parseMargin,
  type MarginSide,
} from '../../export/model';
import { getBottomMargin } from '../../export/pageLayout';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import AppText from '../AppText';
import TextField from '../TextField';
import { useAnnouncement } from '../useAnnouncement';
import type { MarginTexts } from './useMarginTexts';

const RANGE_MESSAGE = `Enter a margin from ${MARGIN_RANGE.min} to ${MARGIN_RANGE.max} mm.`;
/** In a narrower window, at the default font scale, four fields in a row would truncate "Bottom". */
const MIN_SINGLE_ROW_WIDTH = 310;

const sideLabels: Record<MarginSide, string> = {
  top: 'Top',
  right: 'Right',
  bottom: 'Bottom',
  left: 'Left',
};

export default function MarginFields({
  texts,
  areValid,
  changeText,
}: MarginTexts): ReactElement {
  const options = useAppSelector(state => state.exportOptions);
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;
  const bottomMargin = getBottomMargin(options);
  useAnnouncement(areValid ? null : RANGE_MESSAGE);

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="sectionLabel" color="onSurfaceVariant">
        Margins (mm)
      </AppText>
      <View style={styles.fields}>
        {MARGIN_SIDES.map(side => (
          <TextField
            key={side}
            label={sideLabels[side]}
            value={texts[side]}
            isInvalid={parseMargin(texts[side]) === null}
            inputMode="decimal"
            // On iOS this adds a Done button, which the decimal keypad lacks.
            returnKeyType="done"
            selectTextOnFocus
            maxLength={6}
            onChangeText={text => changeText(side, text)}
            style={isSingleRow ? styles.quarterField : styles.halfField}
          />
        ))}
      </View>
      {!areValid && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="error"
        >
          {RANGE_MESSAGE}
        </AppText>
      )}
      {areValid && bottomMargin > options.margins.bottom && (
        <AppText variant="secondary" color="onSurfaceVariant">
          {`Page numbers use the bottom ${bottomMargin} mm.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: 14, marginBottom: space.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  quarterField: { flex: 1 },
  halfField: { flexGrow: 1, width: '40%' },
});
