import { MAX_IMAGE_BYTE_COUNT } from '../../src/bridge/pageApi';
import { readImage } from '../../src/links/readImage';
import { openTestDocument } from '../../test/launchStore';

jest.useFakeTimers();

it.each([
  ['markdown', 'img/r%C3%A9seau%201.PNG'],
  ['markdown', '/img/réseau 1.png?raw=true'],
  ['wiki', 'réseau 1.png'],
])('reads the %s image %s', async (syntax, target) => {
  const { runThunk } = await openTestDocument('', {
    'Notes/img/re\u0301seau 1.PNG': 'pixels',
  });

  expect(await runThunk(readImage({ syntax, target }))).toEqual({
    mimeType: 'image/png',
    base64: btoa('pixels'),
  });
});

it.each([
  ['missing.png', 'Image not found'],
  ['../Other/a.png', 'Outside this folder'],
  ['/../Other/a.png', 'Outside this folder'],
  ['%2E%2E/Other/a.png', 'Outside this folder'],
  ['//example.org/a.png', "Remote images aren't loaded"],
  ['note.md', 'Not an image file'],
])('refuses %s', async (target, expectedFailure) => {
  const { runThunk } = await openTestDocument('', { 'Other/a.png': 'pixels' });

  expect(await runThunk(readImage({ syntax: 'markdown', target }))).toEqual({
    failure: expectedFailure,
  });
});

it('names the size of an oversized image', async () => {
  const { runThunk } = await openTestDocument('', {
    'Notes/a.png': new Uint8Array(MAX_IMAGE_BYTE_COUNT + 1),
  });

  expect(
    await runThunk(readImage({ syntax: 'markdown', target: 'a.png' })),
  ).toEqual({ failure: 'This image is 30.1 MB. The limit is 30 MB' });
});
