import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import AppText from '../AppText';
import DialogSurface from './DialogSurface';
import ModalLayer from './ModalLayer';
import ModalTitle from './ModalTitle';

interface DialogProps {
  title: string;
  message?: string;
  /** Any further content, followed by `DialogActions`. */
  children: ReactNode;
}

export default function Dialog({
  title,
  message,
  children,
}: DialogProps): ReactElement {
  return (
    <ModalLayer label={title}>
      <DialogSurface>
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          <ModalTitle text={title} />
          <View style={styles.body}>
            {message ? (
              <AppText color="onSurfaceVariant">{message}</AppText>
            ) : null}
            {children}
          </View>
        </ScrollView>
      </DialogSurface>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: space.lg,
    paddingHorizontal: space.xxl,
    paddingBottom: space.lg,
  },
});
