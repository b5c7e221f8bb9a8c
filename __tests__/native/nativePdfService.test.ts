import { fileURLToPath } from 'node:url';
import { TimeoutError } from 'p-timeout';
import { Platform } from 'react-native';
import {
  appDirectories,
  appFiles,
  htmlToPdf,
  printer,
  share,
} from '../../test/fakeNativeModules';
import { createNativePdfService } from '../../src/native/nativePdfService';

const html = '<head></head><p>Hi</p>';
const layout = {
  width: 595.28,
  height: 841.89,
  margins: { top: 56.7, right: 20, bottom: 0, left: 40 },
};
const file = {
  fileName: 'Plan #1 æ.pdf',
  bytes: Uint8Array.of(1, 2, 3),
  layout,
};

function listPdfPaths() {
  return [...appFiles.keys()].filter(path => path.endsWith('.pdf'));
}

beforeEach(() => {
  jest.useFakeTimers();
  share.open.mockResolvedValue({ success: true });
  htmlToPdf.convert.mockImplementation(async ({ fileName }) => {
    const filePath = `${appDirectories.TemporaryDirectoryPath}/${fileName}.pdf`;
    appFiles.set(filePath, 'AQID');
    return { filePath };
  });
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('createPdf', () => {
  it("passes the layout in the form that the platform's engine reads", async () => {
    await createNativePdfService().createPdf(html, layout);

    expect(htmlToPdf.convert.mock.calls[0][0]).toStrictEqual({
      width: 595,
      height: 842,
      fileName: expect.stringMatching(/^pdf-export-/),
      ...Platform.select({
        android: {
          html: '<head><style>@page { size: 595pt 842pt; margin: 56.7pt 20pt 0pt 40pt; }</style></head><p>Hi</p>',
        },
        ios: {
          html,
          paddingTop: 56.7,
          paddingRight: 20,
          paddingBottom: 0,
          paddingLeft: 40,
          bgColor: '#FFFFFF',
          shouldPrintBackgrounds: true,
        },
      }),
    });
  });

  it('returns the bytes of the converted file', async () => {
    expect(await createNativePdfService().createPdf(html, layout)).toEqual(
      file.bytes,
    );
  });

  it('deletes the converted file', async () => {
    await createNativePdfService().createPdf(html, layout);

    expect(listPdfPaths()).toEqual([]);
  });

  it('starts no conversion while another is running', async () => {
    const service = createNativePdfService();
    htmlToPdf.convert.mockReturnValueOnce(new Promise(() => {}));

    service.createPdf(html, layout);
    service.createPdf(html, layout);
    await jest.advanceTimersByTimeAsync(1000);

    expect(htmlToPdf.convert).toHaveBeenCalledTimes(1);
  });

  it('times out when the engine never answers', async () => {
    htmlToPdf.convert.mockReturnValueOnce(new Promise(() => {}));

    const result = createNativePdfService()
      .createPdf(html, layout)
      .catch(error => error);
    await jest.runAllTimersAsync();

    expect(await result).toBeInstanceOf(TimeoutError);
  });

  it('converts again after a failure', async () => {
    const service = createNativePdfService();
    htmlToPdf.convert.mockRejectedValueOnce(new Error('PDF_LAYOUT_FAILED'));
    await Promise.allSettled([service.createPdf(html, layout)]);

    expect(await service.createPdf(html, layout)).toEqual(file.bytes);
  });
});

describe('sharePdf', () => {
  it('shares a percent-encoded URL in the cache directory', async () => {
    await createNativePdfService().sharePdf(file);

    const url = expect.stringMatching(
      `^file://${appDirectories.CachesDirectoryPath}/[\\w-]+/Plan%20%231%20%C3%A6\\.pdf$`,
    );
    expect(share.open.mock.calls[0][0]).toStrictEqual({
      ...Platform.select({ android: { url }, ios: { urls: [url] } }),
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('keeps the file for a receiver that reads it late', async () => {
    await createNativePdfService().sharePdf(file);

    const { url, urls } = share.open.mock.calls[0][0];
    expect(appFiles.get(fileURLToPath(url ?? urls[0]))).toBe('AQID');
  });

  it('resolves when the share sheet is dismissed', async () => {
    share.open.mockResolvedValue({ success: false });

    await expect(
      createNativePdfService().sharePdf(file),
    ).resolves.toBeUndefined();
  });
});

it('prints the PDF by its plain path', async () => {
  await createNativePdfService().printPdf(file);

  expect(printer.print.mock.calls[0][0]).toStrictEqual({
    filePath: listPdfPaths()[0],
    jobName: 'Plan #1 æ.pdf',
  });
});

it('keeps a colon out of the path of the temporary file', async () => {
  await createNativePdfService().printPdf({ ...file, fileName: '10:30.pdf' });

  expect(listPdfPaths()).toEqual([expect.stringMatching(/\/10-30\.pdf$/)]);
});

it('deletes its own PDFs, and no others, at the next launch', async () => {
  const otherPath = `${appDirectories.CachesDirectoryPath}/other.pdf`;
  appFiles.set(otherPath, 'AQID');
  await createNativePdfService().sharePdf(file);

  createNativePdfService();
  await jest.runAllTimersAsync();

  expect(listPdfPaths()).toEqual([otherPath]);
});
