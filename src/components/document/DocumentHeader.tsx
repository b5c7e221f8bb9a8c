import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { navigateBack } from '../../document/openDocument';
import { useAppDispatch } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { getEntryName } from '../../utils/uri';
import AppText from '../AppText';
import IconButton from '../IconButton';
import SaveStatus from './SaveStatus';

interface DocumentHeaderProps {
  uri: string;
}

export default function DocumentHeader({
  uri,
}: DocumentHeaderProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ArrowLeft}
        label="Back"
        onPress={() => void dispatch(navigateBack())}
      />
      <View style={styles.title}>
        <AppText role="heading" variant="fileName" numberOfLines={1}>
          {getEntryName(uri)}
        </AppText>
        <SaveStatus />
      </View>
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
});
