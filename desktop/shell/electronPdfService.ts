import type { BrowserWindow, WebContentsPrintOptions } from 'electron';
import type { EventEmitter } from 'node:events';
import { addPageRule } from '../../src/export/addPageRule';
import type { PageLayout, PdfService } from '../../src/services/PdfService';
import { replaceFile } from '../main/replaceFile';
import { convertSystemError } from '../main/systemErrors';
import type { AppProtocol } from './AppProtocol';
import type { ElectronApi } from './ElectronApi';
import { SECURE_WEB_PREFERENCES } from './security';

const MICRONS_PER_POINT = 25_400 / 72;

function getPrintOptions(layout: PageLayout): WebContentsPrintOptions {
  return {
    pageSize: {
      width: Math.round(layout.width * MICRONS_PER_POINT),
      height: Math.round(layout.height * MICRONS_PER_POINT),
    },
    // The margins are part of the PDF's pages.
    margins: { marginType: 'none' },
    printBackground: true,
  };
}

/** Shows the PDF at `url` and opens the print dialog. Resolves when that or the window closes. */
function printInWindow(
  window: BrowserWindow,
  url: string,
  layout: PageLayout,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // Printing at `did-finish-load` gives blank pages, and no documented event follows it.
    // The window is visible, so its Print button works even without this event.
    (window.webContents as EventEmitter).once('-pdf-ready-to-print', () =>
      window.webContents.print(getPrintOptions(layout), (isPrinted, reason) => {
        if (isPrinted || /cancel/i.test(reason)) {
          resolve();
        } else {
          reject(new Error(`webContents.print failed: reason=${reason}`));
        }
      }),
    );
    window.once('closed', resolve);
    window.loadURL(url).catch(reject);
  });
}

export function createElectronPdfService(
  electron: ElectronApi,
  parent: BrowserWindow,
  appProtocol: AppProtocol,
): PdfService {
  return {
    createPdf: async (html, layout) => {
      const window = new electron.BrowserWindow({
        show: false,
        webPreferences: { ...SECURE_WEB_PREFERENCES, javascript: false },
      });
      try {
        // A data: URL is limited to 2 MB.
        await appProtocol.serveDocument(
          'document.html',
          Buffer.from(addPageRule(html, layout)),
          url => window.loadURL(url),
        );
        return await window.webContents.printToPDF({
          preferCSSPageSize: true,
          printBackground: true,
          // The app stamps page numbers afterwards, and would have to parse every tag.
          generateTaggedPDF: false,
        });
      } finally {
        window.destroy();
      }
    },
    sharePdf: async ({ fileName, bytes }) => {
      const { canceled, filePath } = await electron.dialog.showSaveDialog(
        parent,
        {
          title: 'Export PDF',
          defaultPath: fileName,
          filters: [{ name: 'PDF', extensions: ['pdf'] }],
          properties: ['createDirectory', 'showOverwriteConfirmation'],
        },
      );
      if (!canceled) {
        await replaceFile(filePath, bytes).catch((error: unknown) => {
          throw convertSystemError(error, 'sharePdf', filePath);
        });
      }
    },
    printPdf: async ({ fileName, bytes, layout }) => {
      const window = new electron.BrowserWindow({
        parent,
        title: fileName,
        webPreferences: { ...SECURE_WEB_PREFERENCES, plugins: true },
      });
      window.removeMenu();
      try {
        await appProtocol.serveDocument(fileName, bytes, url =>
          printInWindow(window, url, layout),
        );
      } finally {
        if (!window.isDestroyed()) {
          window.destroy();
        }
      }
    },
  };
}
