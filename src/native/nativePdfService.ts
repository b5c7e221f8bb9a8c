import {
  CachesDirectoryPath,
  mkdir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { generatePDF, type PDFOptions } from 'react-native-html-to-pdf';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import { addPageRule } from '../export/addPageRule';
import type { PageLayout, PdfFile, PdfService } from '../services/PdfService';
import { decodeBase64 } from '../text/base64';
import { logFailure } from '../utils/logFailure';
import { deleteTemporaryEntries } from './deleteTemporaryEntries';
import { getFileUrl } from './getFileUrl';
import { writeAppFile } from './writeAppFile';

const TEMPORARY_NAME_PREFIX = 'pdf-export-';
// The library's own limit on Android. It has none on iOS.
const CONVERSION_TIMEOUT_MS = 30_000;

function getConversionOptions(html: string, layout: PageLayout): PDFOptions {
  // The library takes whole points.
  const size = {
    width: Math.round(layout.width),
    height: Math.round(layout.height),
  };
  const commonOptions = { ...size, fileName: TEMPORARY_NAME_PREFIX + nanoid() };
  // Android ignores the padding options, and iOS would add an @page margin to them.
  if (Platform.OS === 'android') {
    return {
      ...commonOptions,
      html: addPageRule(html, { ...layout, ...size }),
    };
  }
  return {
    ...commonOptions,
    html,
    paddingTop: layout.margins.top,
    paddingRight: layout.margins.right,
    paddingBottom: layout.margins.bottom,
    paddingLeft: layout.margins.left,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  };
}

async function convertHtml(
  html: string,
  layout: PageLayout,
): Promise<Uint8Array> {
  const { filePath } = await pTimeout(
    generatePDF(getConversionOptions(html, layout)),
    {
      milliseconds: CONVERSION_TIMEOUT_MS,
    },
  );
  const bytes = decodeBase64(await readFile(filePath, 'base64'));
  await unlink(filePath).catch((error: unknown) => logFailure('unlink', error));
  return bytes;
}

/** Also deletes the PDFs of the previous launch: the share sheet and the print dialog can read a file late. */
export function createNativePdfService(): PdfService {
  const cleanup = deleteTemporaryEntries(TEMPORARY_NAME_PREFIX);
  // The library has one WebView, and so one conversion at a time.
  const runSerially = pLimit(1);

  /** Each file has a directory of its own, so that it keeps its name and replaces no other. */
  async function writeTemporaryPdf({
    fileName,
    bytes,
  }: PdfFile): Promise<string> {
    await cleanup;
    const directory = `${CachesDirectoryPath}/${TEMPORARY_NAME_PREFIX}${nanoid()}`;
    // On Android, react-native-fs takes everything before a colon for a URI scheme.
    const filePath = `${directory}/${fileName.replaceAll(':', '-')}`;
    await mkdir(directory);
    await writeAppFile(filePath, bytes);
    return filePath;
  }

  return {
    createPdf: async (html, layout) => {
      await cleanup;
      return runSerially(() => convertHtml(html, layout));
    },
    sharePdf: async file => {
      const filePath = await writeTemporaryPdf(file);
      await Share.open({
        url: getFileUrl(filePath),
        type: 'application/pdf',
        failOnCancel: false,
      });
    },
    printPdf: async file => {
      const filePath = await writeTemporaryPdf(file);
      await RNPrint.print({ filePath, jobName: file.fileName });
    },
  };
}
