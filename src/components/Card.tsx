import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Palette } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useStyles } from '../theme/usePalette';

interface CardProps extends ViewProps {
  /** In a virtualized list each row is one slice of a card. These say which ends it has. */
  hasTop?: boolean;
  hasBottom?: boolean;
}

export default function Card({
  hasTop = true,
  hasBottom = true,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View
      {...viewProps}
      style={[
        styles.base,
        hasTop && styles.top,
        hasBottom && styles.bottom,
        style,
      ]}
    />
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    base: {
      marginHorizontal: space.lg,
      overflow: 'hidden',
      backgroundColor: palette.surface,
    },
    top: {
      paddingTop: space.xs,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    bottom: {
      marginBottom: 10,
      paddingBottom: space.xs,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
