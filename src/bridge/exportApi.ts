import type { ExportOptions } from '../export/model';
import type { PageApi, PageHostApi } from './pageApi';
import type { TableSortState } from './rendererApi';

export interface ExportSource {
  /** The file name without its extension. */
  title: string;
  text: string;
  tableSorts: TableSortState[];
}

/** What the app can call on the export page. */
export interface ExportPageApi extends PageApi {
  setOptions: (options: ExportOptions) => void;
  /** Draws the first page. Resolves once all of `source` is rendered, which `buildHtml` reuses. */
  showThumbnail: (source: ExportSource) => Promise<void>;
  /** Resolves to the input of `PdfService.createPdf`. */
  buildHtml: (source: ExportSource, options: ExportOptions) => Promise<string>;
}

/** What the export page can call on the app. */
export type ExportHostApi = Pick<PageHostApi, 'readImage'>;
