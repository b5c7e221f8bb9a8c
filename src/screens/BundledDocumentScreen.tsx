import { useCallback, type ReactElement } from 'react';
import type {
  BundledDocumentApi,
  BundledDocumentName,
} from '../bridge/bundledDocumentApi';
import type { PageApi, PageConnection } from '../bridge/pageApi';
import type { RendererHostApi } from '../bridge/rendererApi';
import DetailScreen from '../components/DetailScreen';
import DocumentSurface from '../components/DocumentSurface';
import PageView from '../components/PageView';
import SurfaceFooter from '../components/SurfaceFooter';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch } from '../store/hooks';
import { createPageHost } from '../view/pageHost';

const titles: Record<BundledDocumentName, string> = {
  guide: 'Markdown guide',
  licenses: 'Open-source licenses',
};

export default function BundledDocumentScreen({
  route,
}: ScreenProps<'BundledDocument'>): ReactElement {
  const dispatch = useAppDispatch();
  const { name } = route.params;
  const showDocument = useCallback(
    (page: PageConnection<PageApi & BundledDocumentApi> | null) =>
      page?.notify('renderBundledDocument', name),
    [name],
  );
  const readOnlyHost: RendererHostApi = {
    ...createPageHost(dispatch, 'renderer'),
    requestEdit: () => Promise.resolve(false),
    reportTableSort: () => undefined,
  };

  return (
    <DetailScreen title={titles[name]}>
      <DocumentSurface>
        <PageView
          pageName="renderer"
          title={titles[name]}
          host={readOnlyHost}
          onConnectionChange={showDocument}
        />
      </DocumentSurface>
      <SurfaceFooter />
    </DetailScreen>
  );
}
