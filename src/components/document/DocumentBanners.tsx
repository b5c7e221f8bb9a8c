import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import Banner from '../Banner';
import { useDocumentNotice } from './useDocumentNotice';

interface DocumentBannersProps {
  uri: string;
}

export default function DocumentBanners({
  uri,
}: DocumentBannersProps): ReactElement | null {
  const notice = useDocumentNotice(uri);
  const isWideLayout = useIsWideLayout();
  return (
    notice && (
      <Banner
        {...notice}
        style={[styles.banner, !isWideLayout && styles.phoneBanner]}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 10 },
  phoneBanner: { marginHorizontal: space.md },
});
