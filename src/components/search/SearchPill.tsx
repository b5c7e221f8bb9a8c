import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openSearch } from '../../search/openSearch';
import { useAppDispatch } from '../../store/hooks';
import type { Palette } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** The Library's button that opens Search. It is drawn like the field that replaces it. */
export default function SearchPill(): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles(buildStyles);
  return (
    <Touchable onPress={() => void dispatch(openSearch())} style={styles.pill}>
      <AppIcon icon={Search} />
      <AppText color="onSurfaceVariant" numberOfLines={1} style={styles.label}>
        Search all folders
      </AppText>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      minHeight: 56,
      marginTop: space.xs,
      marginHorizontal: space.lg,
      paddingHorizontal: 18,
      borderRadius: radius.sheet,
      backgroundColor: palette.surfaceContainerHigh,
    },
    label: { flex: 1 },
  });
