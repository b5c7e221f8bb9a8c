import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  /** The buttons at the end of the row. */
  children?: ReactNode;
}

export default function ScreenHeader({
  title,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
      <AppText
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        style={[styles.title, !onBack && styles.leadingTitle]}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
  leadingTitle: { marginLeft: space.lg },
});
