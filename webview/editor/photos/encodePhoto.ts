import {
  MAX_PHOTO_DIMENSION,
  type EncodedImage,
} from '../../../src/services/PhotoPicker';

const JPEG_QUALITY = 0.85;
const TRANSPARENT_TYPE = /png|gif|webp|svg/;

/**
 * Redraws `file` upright and within `MAX_PHOTO_DIMENSION`. A canvas holds pixels
 * only, so no location or other metadata survives. Rejects if it cannot be decoded.
 */
export async function encodePhoto(file: Blob): Promise<EncodedImage> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  try {
    await image.decode();
  } finally {
    URL.revokeObjectURL(image.src);
  }

  const { naturalWidth, naturalHeight } = image;
  const scale = Math.min(
    1,
    MAX_PHOTO_DIMENSION / Math.max(naturalWidth, naturalHeight),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(naturalWidth * scale));
  canvas.height = Math.max(1, Math.round(naturalHeight * scale));
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(
      `getContext failed: width=${canvas.width}, height=${canvas.height}`,
    );
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);

  const mimeType = TRANSPARENT_TYPE.test(file.type)
    ? 'image/png'
    : 'image/jpeg';
  const dataUrl = canvas.toDataURL(mimeType, JPEG_QUALITY);
  return { mimeType, base64: dataUrl.slice(dataUrl.indexOf(',') + 1) };
}
