import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../theme/tokens';
import AppLogo from '../AppLogo';
import AppText from '../AppText';
import Card from '../Card';
import LinkRow from '../LinkRow';

export default function AboutCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card>
      <View style={styles.summary}>
        <AppLogo size={48} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{`Birchmark ${version}`}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            No account, no tracking. Nothing you write is sent to us.
          </AppText>
        </View>
      </View>
      <LinkRow
        title="Markdown guide"
        onPress={() =>
          navigation.navigate('BundledDocument', { name: 'guide' })
        }
      />
      <LinkRow
        title="Open-source licenses"
        onPress={() =>
          navigation.navigate('BundledDocument', { name: 'licenses' })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1 },
});
