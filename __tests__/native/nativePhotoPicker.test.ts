import { Platform } from 'react-native';
import { appFiles, imagePicker } from '../../test/fakeNativeModules';
import { nativePhotoPicker } from '../../src/native/nativePhotoPicker';

function setResponse(response) {
  for (const method of Object.values(imagePicker)) {
    method.mockImplementation((_options, callback) => callback(response));
  }
}

it.each([
  ['library', 'launchImageLibrary'],
  ['camera', 'launchCamera'],
])(
  'asks the %s for one scaled photo in a compatible format',
  async (source, methodName) => {
    setResponse({ didCancel: true });

    await nativePhotoPicker.pickPhoto(source);

    expect(imagePicker[methodName].mock.calls[0][0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: 2048,
      maxHeight: 2048,
      quality: 0.9,
      includeBase64: true,
      assetRepresentationMode: 'compatible',
      saveToPhotos: false,
    });
  },
);

it.each([
  ['image/jpg', 'image/jpeg'],
  ['image/png', 'image/png'],
])('returns an asset of type %s as %s', async (type, mimeType) => {
  setResponse({ assets: [{ type, base64: 'AQID' }] });

  expect(await nativePhotoPicker.pickPhoto('library')).toEqual({
    status: 'picked',
    image: { mimeType, base64: 'AQID' },
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [{ type: 'image/png' }] }, 'failed'],
])('reports the response %j as %s', async (response, status) => {
  setResponse(response);

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({ status });
});

it("deletes the library's temporary copies", async () => {
  const paths = Platform.select({
    android: [
      '/data/cache/rn_image_picker_lib_temp_1.jpg',
      '/data/cache/rn_image_picker_lib_temp_2.jpg',
    ],
    ios: ['/data/tmp/1.jpg'],
  });
  paths.forEach(path => appFiles.set(path, 'AQID'));
  setResponse({
    assets: [{ uri: `file://${paths[0]}`, type: 'image/jpeg', base64: 'AQID' }],
  });

  await nativePhotoPicker.pickPhoto('library');

  expect([...appFiles.keys()]).toEqual([]);
});
