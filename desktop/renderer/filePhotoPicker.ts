import type { PhotoPicker, PhotoResult } from '../../src/services/PhotoPicker';
import { encodeBase64 } from '../../src/text/base64';

function chooseImageFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickPhoto(): Promise<PhotoResult> {
  const file = await chooseImageFile();
  if (!file) {
    return { status: 'cancelled' };
  }
  try {
    const base64 = encodeBase64(new Uint8Array(await file.arrayBuffer()));
    return { status: 'picked', image: { mimeType: file.type, base64 } };
  } catch {
    return { status: 'failed' };
  }
}

export const filePhotoPicker: PhotoPicker = { hasCamera: false, pickPhoto };
