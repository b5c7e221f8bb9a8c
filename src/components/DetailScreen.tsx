import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/routes';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

interface DetailScreenProps {
  title: string;
  children: ReactNode;
}

/** A pushed screen: a title with Back, over one column that is centered in a wide window. */
export default function DetailScreen({
  title,
  children,
}: DetailScreenProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <View style={styles.column}>
        <ScreenHeader title={title} onBack={() => navigation.goBack()} />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 720 },
});
