import { NOTE_PATH } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const LOCATION = 'GPS 67.93N 13.09E';

/** Returns a 3000 × 1500 JPEG whose EXIF segment asks for a quarter turn and holds `LOCATION`. */
async function createCameraPhoto(page) {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), {
      width: 3000,
      height: 1500,
    }).toDataURL('image/jpeg'),
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0MM'),
    Buffer.from('002a00000008000101120003000000010006000000000000', 'hex'),
    Buffer.from(LOCATION),
  ]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    segmentHeader,
    exif,
    jpeg.subarray(2),
  ]);
}

async function transferFile(app, eventType, bytes) {
  await app.editor.evaluate(
    (editor, [type, base64]) => {
      const data = new DataTransfer();
      const content = Uint8Array.from(atob(base64), character =>
        character.charCodeAt(0),
      );
      data.items.add(new File([content], 'photo.jpg', { type: 'image/jpeg' }));
      editor.dispatchEvent(
        type === 'paste'
          ? new ClipboardEvent(type, { clipboardData: data })
          : new DragEvent(type, {
              dataTransfer: data,
              clientX: 200,
              clientY: 300,
            }),
      );
    },
    [eventType, bytes.toString('base64')],
  );
}

test.describe('a picked photo', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openNote('');
    await app.editor.click();
    await app.getButton('Insert').click();
    const fileChooser = page.waitForEvent('filechooser');
    await app.getButton('Photo').click();
    await (
      await fileChooser
    ).setFiles({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: await createCameraPhoto(page),
    });
  });

  test('is shown upright and scaled to 2,048 px', async ({ app }) => {
    const image = app.editor.locator('.image img');

    await expect(image).toHaveJSProperty('naturalWidth', 1024);
    await expect(image).toHaveJSProperty('naturalHeight', 2048);
  });

  test('is saved without its location', async ({ app, disk }) => {
    await expect(app.editor.locator('.image img')).toBeVisible();

    const [name] = disk.listNames('Notes/img');
    expect(disk.readBytes(`Notes/img/${name}`).includes(LOCATION)).toBe(false);
  });
});

for (const [eventType, expectedText] of Object.entries({
  paste: /^!\[\]\(img\/image-[\d-]+\.jpg\)\n\nText$/,
  drop: /^Text\n\n!\[\]\(img\/image-[\d-]+\.jpg\)\n$/,
})) {
  test(`a ${eventType} links the image at its position`, async ({
    app,
    disk,
    page,
  }) => {
    await app.openNote('Text');

    await transferFile(app, eventType, await createCameraPhoto(page));

    await expect.poll(() => disk.readText(NOTE_PATH)).toMatch(expectedText);
  });
}

test('a failed write inserts no link', async ({ app, page }) => {
  await app.openNote('Text', {
    'Notes/img': 'a file with the name of the directory',
  });

  await transferFile(app, 'paste', await createCameraPhoto(page));

  await expect(page.getByText("Couldn't save the image")).toBeVisible();
  await expect(app.editor.locator('.cm-line')).toHaveText(['Text']);
});

test('a file that cannot be decoded gets a message', async ({ app, page }) => {
  await app.openNote('Text');

  await transferFile(app, 'paste', Buffer.from('not an image'));

  await expect(page.getByText("Couldn't read this image")).toBeVisible();
});
