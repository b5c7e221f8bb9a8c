import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '../theme/palette';
import { MIN_TOUCH_TARGET, radius, space } from '../theme/tokens';
import { useStyles } from '../theme/usePalette';
import AppIcon from './AppIcon';
import AppText from './AppText';
import ControlTrack from './ControlTrack';
import Touchable from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown in place of `label`, which stays the accessible name. */
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Divides the parent's width equally between the segments. */
  isFullWidth?: boolean;
}

export default function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  isFullWidth = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ControlTrack />
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onSelectedSegment' : 'onSurfaceVariant';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isFullWidth && styles.equalWidth]}
            stateLayerStyle={styles.pill}
          >
            {isSelected && <View style={[styles.pill, styles.selected]} />}
            {segment.icon ? (
              <AppIcon icon={segment.icon} color={color} size={18} />
            ) : (
              <AppText variant="label" color={color} numberOfLines={1}>
                {segment.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    group: { flexDirection: 'row', paddingHorizontal: 3 },
    segment: {
      minHeight: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      borderRadius: radius.full,
    },
    equalWidth: { flex: 1, paddingHorizontal: space.xs },
    pill: {
      ...StyleSheet.absoluteFill,
      top: 7,
      bottom: 7,
      borderRadius: radius.full,
    },
    selected: {
      backgroundColor: palette.selectedSegment,
      boxShadow: `0 1px 2px ${palette.shadow}`,
    },
  });
