import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

interface AppIconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** A decorative icon. The control that contains it supplies the accessible name. */
export default function AppIcon({
  icon: IconComponent,
  color = 'onSurfaceVariant',
  size = 22,
}: AppIconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <IconComponent color={palette[color]} size={size} />
    </View>
  );
}
