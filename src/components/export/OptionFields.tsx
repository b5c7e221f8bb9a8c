import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { exportOptionsChanged } from '../../export/exportOptionsSlice';
import { EXPORT_FONT_SIZE_RANGE, PAPERS } from '../../export/model';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import OptionRow from '../OptionRow';
import SegmentedControl from '../SegmentedControl';
import Stepper from '../Stepper';
import ToggleSwitch from '../ToggleSwitch';
import MarginFields from './MarginFields';
import type { MarginTexts } from './useMarginTexts';

const paperSegments = PAPERS.map(paper => ({ value: paper, label: paper }));

interface OptionFieldsProps {
  marginTexts: MarginTexts;
  isDisabled: boolean;
  showsMarginsOnly: boolean;
}

export default function OptionFields({
  marginTexts,
  isDisabled,
  showsMarginsOnly,
}: OptionFieldsProps): ReactElement {
  const dispatch = useAppDispatch();
  const options = useAppSelector(state => state.exportOptions);

  return (
    <View aria-disabled={isDisabled} style={isDisabled && styles.disabled}>
      {!showsMarginsOnly && (
        <SegmentedControl
          label="Paper"
          segments={paperSegments}
          value={options.paper}
          onChange={paper => dispatch(exportOptionsChanged({ paper }))}
          isFullWidth
        />
      )}
      <MarginFields {...marginTexts} />
      {!showsMarginsOnly && (
        <>
          <OptionRow label="Font size">
            <Stepper
              label="font size"
              value={options.fontSize}
              range={EXPORT_FONT_SIZE_RANGE}
              unit="pt"
              onChange={fontSize =>
                dispatch(exportOptionsChanged({ fontSize }))
              }
            />
          </OptionRow>
          <OptionRow label="Page numbers">
            <ToggleSwitch
              label="Page numbers"
              isOn={options.pageNumbers}
              onChange={pageNumbers =>
                dispatch(exportOptionsChanged({ pageNumbers }))
              }
            />
          </OptionRow>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4, pointerEvents: 'none' },
});
