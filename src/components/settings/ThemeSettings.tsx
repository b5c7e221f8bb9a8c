import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ThemeSetting } from '../../services/AppServices';
import { settingsChanged } from '../../settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import Card from '../Card';
import SegmentedControl, { type Segment } from '../SegmentedControl';

const segments: Segment<ThemeSetting>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function ThemeSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => state.settings.theme);
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Theme"
        segments={segments}
        value={theme}
        onChange={value => dispatch(settingsChanged({ theme: value }))}
        isFullWidth
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingTop: 10, paddingBottom: 10 },
});
