import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Palette } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useStyles } from '../theme/usePalette';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Button, { type ButtonAction } from './Button';

interface EmptyStateProps {
  icon?: LucideIcon;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  isError?: boolean;
  title: string;
  titleVariant?: 'screenTitle' | 'sheetTitle';
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export default function EmptyState({
  icon,
  illustration,
  isError = false,
  title,
  titleVariant = 'sheetTitle',
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      bounces={false}
      keyboardShouldPersistTaps="handled"
    >
      {icon ? (
        <View style={[styles.iconTile, isError && styles.errorTile]}>
          <AppIcon
            icon={icon}
            color={isError ? 'onErrorContainer' : 'onPrimaryContainer'}
            size={30}
          />
        </View>
      ) : (
        illustration
      )}
      <AppText
        role="heading"
        variant={titleVariant}
        style={[styles.text, styles.title]}
      >
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} variant="filled" style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} />}
    </ScrollView>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.md,
      padding: space.xxl,
      paddingBottom: 2 * space.xxl,
    },
    iconTile: {
      padding: 18,
      borderRadius: radius.card,
      backgroundColor: palette.primaryContainer,
    },
    errorTile: { backgroundColor: palette.errorContainer },
    text: { width: '100%', maxWidth: 320, textAlign: 'center' },
    title: { marginTop: space.md },
    action: { minHeight: 56, marginTop: space.lg },
  });
