import type { BundledDocumentName } from '../../src/bridge/bundledDocumentApi';

/** Defined by scripts/pageBuild.ts. */
declare const BUNDLED_DOCUMENTS: Record<BundledDocumentName, string>;

window.documentsLibrary = BUNDLED_DOCUMENTS;
