export interface EncodedImage {
  mimeType: string;
  base64: string;
}

export type PhotoSource = 'library' | 'camera';

export type PhotoResult =
  | { status: 'picked'; image: EncodedImage }
  | {
      status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' | 'failed';
    };

export interface PhotoPicker {
  hasCamera: boolean;
  /** Never rejects. The image can still have its metadata and rotation: the editor page re-encodes it. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
}

/** The longest side of an inserted photo, in pixels. */
export const MAX_PHOTO_DIMENSION = 2048;
