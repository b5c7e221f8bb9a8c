import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {
  MAX_PHOTO_DIMENSION,
  type PhotoPicker,
  type PhotoResult,
} from '../services/PhotoPicker';
import { logFailure } from '../utils/logFailure';
import { deleteTemporaryEntries } from './deleteTemporaryEntries';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_DIMENSION,
  maxHeight: MAX_PHOTO_DIMENSION,
  quality: 0.9,
  includeBase64: true,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

const STATUSES_BY_ERROR_CODE = {
  permission: 'permissionDenied',
  camera_unavailable: 'cameraUnavailable',
  others: 'failed',
} as const;

function convertResponse({
  didCancel,
  errorCode,
  assets,
}: ImagePickerResponse): PhotoResult {
  const asset = assets?.[0];
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (!asset?.base64 || !asset.type) {
    return { status: STATUSES_BY_ERROR_CODE[errorCode ?? 'others'] };
  }
  // iOS builds the type from the file extension.
  const mimeType = asset.type === 'image/jpg' ? 'image/jpeg' : asset.type;
  return { status: 'picked', image: { mimeType, base64: asset.base64 } };
}

/** The library's copies can hold the photo's location. On Android it makes more of them than it reports. */
async function deleteTemporaryCopies(asset: Asset | undefined): Promise<void> {
  if (Platform.OS === 'android') {
    await deleteTemporaryEntries('rn_image_picker_lib_temp_');
  } else if (asset?.uri) {
    await unlink(asset.uri).catch((error: unknown) =>
      logFailure('unlink', error),
    );
  }
}

export const nativePhotoPicker: PhotoPicker = {
  hasCamera: true,
  pickPhoto: async source => {
    try {
      const response = await (source === 'camera'
        ? launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' })
        : launchImageLibrary(PICKER_OPTIONS));
      await deleteTemporaryCopies(response.assets?.[0]);
      return convertResponse(response);
    } catch (error) {
      logFailure('pickPhoto', error);
      return { status: 'failed' };
    }
  },
};
