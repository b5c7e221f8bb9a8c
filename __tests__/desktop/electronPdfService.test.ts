import { createTemporaryDisk } from '../../test/createTemporaryDisk';
import { createFakeElectron, listCalls } from '../../test/FakeElectron';

const LETTER_LAYOUT = {
  width: 612,
  height: 792,
  margins: { top: 10, right: 20, bottom: 30, left: 40 },
};
const PDF_FILE = {
  fileName: 'Trip #1.pdf',
  bytes: Buffer.from('%PDF stamped'),
  layout: LETTER_LAYOUT,
};

const disk = createTemporaryDisk();
let electron;

beforeEach(async () => {
  electron = createFakeElectron(disk.resolvePath('userData'));
  await electron.launchShell();
});

describe('createPdf', () => {
  const createPdf = () =>
    electron.sendRequest('createPdf', ['<head></head>Bodø', LETTER_LAYOUT]);

  it('loads the HTML with the page size and margins', async () => {
    await createPdf();

    expect(electron.windows[1].loadedText).toMatch(
      /size: 612pt 792pt; margin: 10pt 20pt 30pt 40pt.*Bodø/,
    );
  });

  it('runs no script', async () => {
    await createPdf();

    expect(electron.windows[1].options.webPreferences.javascript).toBe(false);
  });

  it('keeps neither the window nor the document', async () => {
    await createPdf();

    const { isClosed, webContents } = electron.windows[1];
    expect(isClosed).toBe(true);
    expect((await electron.fetchUrl(webContents.getURL())).status).toBe(404);
  });
});

describe('sharePdf', () => {
  it('writes to the path from the save dialog', async () => {
    electron.pickedPath = disk.resolvePath('out.pdf');

    await electron.sendRequest('sharePdf', [PDF_FILE]);

    expect(disk.readText('out.pdf')).toBe('%PDF stamped');
  });

  it('succeeds without a file when the dialog is dismissed', async () => {
    expect(await electron.sendRequest('sharePdf', [PDF_FILE])).toEqual({
      value: undefined,
    });
    expect(disk.listNames('')).toEqual([]);
  });

  it('reports why the file could not be written', async () => {
    electron.pickedPath = disk.resolvePath('missing/out.pdf');

    expect(await electron.sendRequest('sharePdf', [PDF_FILE])).toMatchObject({
      errorCode: 'notFound',
    });
  });
});

describe('printPdf', () => {
  function openPrintDialog() {
    const response = electron.sendRequest('printPdf', [PDF_FILE]);
    const { webContents } = electron.windows[1];
    webContents.emit('-pdf-ready-to-print');
    const [[options, closeDialog]] = listCalls(webContents.print);
    return { response, options, closeDialog };
  }

  it('passes the paper size in microns', () => {
    expect(openPrintDialog().options.pageSize).toEqual({
      width: 215_900,
      height: 279_400,
    });
  });

  it.each([
    [true, '', { value: undefined }],
    [false, 'Print job canceled', { value: undefined }],
    [false, 'Print job failed', { errorCode: 'unknown' }],
  ])(
    'answers success=%s, reason="%s" with %j',
    async (isPrinted, reason, expectedResponse) => {
      const { response, closeDialog } = openPrintDialog();

      closeDialog(isPrinted, reason);

      expect(await response).toMatchObject(expectedResponse);
    },
  );

  it('ends when the user closes the preview window', async () => {
    const response = electron.sendRequest('printPdf', [PDF_FILE]);

    electron.windows[1].close();

    expect(await response).toEqual({ value: undefined });
  });
});
