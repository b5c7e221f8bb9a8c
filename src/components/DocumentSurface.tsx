import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '../theme/palette';
import { radius } from '../theme/tokens';
import { useIsWideLayout } from '../theme/useIsWideLayout';
import { useStyles } from '../theme/usePalette';

interface DocumentSurfaceProps {
  /** Hides the surface and keeps it mounted. `display: none` would destroy a native WebView. */
  isHidden?: boolean;
  /** On a phone a surface otherwise runs into the bottom edge. */
  hasRoundBottom?: boolean;
  flex?: number;
  children: ReactNode;
}

// `inert` takes the content out of the desktop's tab order.
const hiddenProps = { 'aria-hidden': true, inert: true };

export default function DocumentSurface({
  isHidden = false,
  hasRoundBottom = false,
  flex = 1,
  children,
}: DocumentSurfaceProps): ReactElement {
  const styles = useStyles(buildStyles);
  const isWideLayout = useIsWideLayout();
  return (
    <View
      {...(isHidden && hiddenProps)}
      collapsable={false}
      style={[
        styles.surface,
        (hasRoundBottom || isWideLayout) && styles.roundBottom,
        isHidden ? styles.hidden : { flex },
      ]}
    >
      {children}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    surface: {
      overflow: 'hidden',
      borderTopLeftRadius: radius.document,
      borderTopRightRadius: radius.document,
      backgroundColor: palette.surface,
    },
    roundBottom: {
      borderBottomLeftRadius: radius.document,
      borderBottomRightRadius: radius.document,
    },
    hidden: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
  });
