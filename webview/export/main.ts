import type { Remote } from '../../src/bridge/createBridge';
import type {
  ExportHostApi,
  ExportPageApi,
  ExportSource,
} from '../../src/bridge/exportApi';
import { connectToApp } from '../shared/connectToApp';
import { buildStaticHtml } from './buildStaticHtml';
import { getRootStyle } from './getRootStyle';
import { renderForPrint } from './renderForPrint';
import { MAX_PAGE_TEXT_LENGTH, Thumbnail } from './Thumbnail';
import './thumbnail.css';

function createExportPage(app: Remote<ExportHostApi>): ExportPageApi {
  const thumbnail = new Thumbnail();
  const readImage: ExportHostApi['readImage'] = reference =>
    app.request('readImage', reference);
  let latest: { key: string; rendering: Promise<HTMLElement> } | undefined;

  /** Draws the start of a long document first, so that its thumbnail does not wait for the rest. */
  async function renderSource(
    source: ExportSource,
    key: string,
  ): Promise<HTMLElement> {
    async function renderAndShowText(text: string): Promise<HTMLElement> {
      const element = await renderForPrint({ ...source, text }, readImage);
      if (latest?.key === key) {
        thumbnail.showDocument(element);
      }
      return element;
    }

    if (source.text.length > MAX_PAGE_TEXT_LENGTH) {
      await renderAndShowText(source.text.slice(0, MAX_PAGE_TEXT_LENGTH));
      await thumbnail.waitForPaint();
    }
    return renderAndShowText(source.text);
  }

  function getRendering(source: ExportSource): Promise<HTMLElement> {
    const key = JSON.stringify(source);
    if (latest?.key !== key) {
      latest = { key, rendering: renderSource(source, key) };
    }
    return latest.rendering;
  }

  return {
    setAppearance: ({ palette }) => {
      document.body.style.background = palette.background;
    },
    setOptions: options => {
      document.documentElement.style.cssText = getRootStyle(options);
      thumbnail.setOptions(options);
    },
    showThumbnail: async source => {
      await getRendering(source);
    },
    buildHtml: async (source, options) =>
      buildStaticHtml(await getRendering(source), source.title, options),
  };
}

connectToApp(createExportPage);
