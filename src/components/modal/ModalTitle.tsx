import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import AppText from '../AppText';

interface ModalTitleProps {
  text: string;
}

export default function ModalTitle({ text }: ModalTitleProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="sheetTitle"
      numberOfLines={3}
      style={styles.title}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { margin: space.xxl, marginBottom: 10 },
});
