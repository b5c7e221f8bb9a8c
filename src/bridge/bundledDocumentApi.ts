export type BundledDocumentName = 'guide' | 'licenses';

/** The renderer page's call for the Markdown documents that are built into the pages. */
export interface BundledDocumentApi {
  renderBundledDocument: (name: BundledDocumentName) => Promise<void>;
}
