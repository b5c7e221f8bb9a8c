import { insertPhoto } from '../../src/photos/insertPhoto';
import { saveImage } from '../../src/photos/saveImage';
import { openTestDocument } from '../../test/launchStore';

const IMAGE = { mimeType: 'image/jpeg', base64: btoa('pixels') };

jest.useFakeTimers({ now: new Date(2027, 0, 9, 9, 41) });

let app;
beforeEach(async () => {
  app = await openTestDocument('');
});

const saveTestImage = () =>
  app.runThunk(saveImage(app.editor.snapshot.documentId, IMAGE));

it('saves an image at the returned path beside the note', async () => {
  const linkTarget = await saveTestImage();

  expect(app.fileSystem.getText(`Notes/${linkTarget}`)).toBe('pixels');
});

it('gives a second image of the same second another name', async () => {
  await saveTestImage();

  expect(await saveTestImage()).toBe('img/image-20270109-094100%202.jpg');
});

it('returns no link target after a failed write', async () => {
  app.fileSystem.faults.writeFile = { code: 'diskFull' };

  expect(await saveTestImage()).toBeNull();
});

it('names the cause of a failed write', async () => {
  app.fileSystem.faults.writeFile = { code: 'diskFull' };

  await saveTestImage();

  expect(app.store.getState().snackbar.message).toBe(
    "Couldn't save the image: there is no space left on this device",
  );
});

it('says where to grant a refused camera permission', async () => {
  app.services.photoPicker.pickPhoto.mockResolvedValue({
    status: 'permissionDenied',
  });

  await app.runThunk(insertPhoto('camera'));

  expect(app.store.getState().snackbar.message).toMatch(
    /the camera.*system settings/,
  );
});
