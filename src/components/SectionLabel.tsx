import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import AppText from './AppText';

interface SectionLabelProps {
  text: string;
}

export default function SectionLabel({
  text,
}: SectionLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="sectionLabel"
      color="onSurfaceVariant"
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: space.xxl,
    paddingTop: 18,
    paddingBottom: space.sm,
  },
});
