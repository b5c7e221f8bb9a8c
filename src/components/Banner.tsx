import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorRole } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Button, { type ButtonAction } from './Button';
import { useAnnouncement } from './useAnnouncement';

const toneColors = {
  info: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  warning: { container: 'warningContainer', content: 'onWarningContainer' },
  error: { container: 'errorContainer', content: 'onErrorContainer' },
} satisfies Record<string, { container: ColorRole; content: ColorRole }>;

export interface BannerProps {
  tone: keyof typeof toneColors;
  icon?: LucideIcon;
  message: string;
  /** Shown in bold after `message`. */
  emphasizedText?: string;
  actions?: ButtonAction[];
  style?: StyleProp<ViewStyle>;
}

export default function Banner({
  tone,
  icon = CircleAlert,
  message,
  emphasizedText = '',
  actions = [],
  style,
}: BannerProps): ReactElement {
  const palette = usePalette();
  const { container, content } = toneColors[tone];
  useAnnouncement(message + emphasizedText);

  return (
    <View
      style={[styles.banner, { backgroundColor: palette[container] }, style]}
    >
      <View style={styles.messageRow}>
        <AppIcon icon={icon} color={content} size={20} />
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color={content}
          style={styles.message}
        >
          {message}
          <AppText variant="label" color={content}>
            {emphasizedText}
          </AppText>
        </AppText>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} {...action} color={content} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.banner },
  messageRow: { flexDirection: 'row', gap: space.md, padding: 14 },
  message: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -14,
    paddingHorizontal: space.sm,
  },
});
