import { notifyEditor } from '../editor/editorCalls';
import type { PhotoSource } from '../services/PhotoPicker';
import { snackbarShown } from '../store/snackbarSlice';
import type { AsyncAppThunk } from '../store/types';

/** Lets the user pick a photo, and hands it to the editor page, which saves and links it. */
export function insertPhoto(source: PhotoSource): AsyncAppThunk {
  return async (dispatch, _getState, { photoPicker }) => {
    const result = await photoPicker.pickPhoto(source);
    const failureMessages = {
      permissionDenied: `Birchmark isn't allowed to use ${source === 'camera' ? 'the camera' : 'your photos'}. You can allow it in the system settings`,
      cameraUnavailable: 'This device has no camera that Birchmark can use',
      failed: "Couldn't get the photo. Try again",
    };
    if (result.status === 'picked') {
      dispatch(notifyEditor('insertPhoto', result.image));
    } else if (result.status !== 'cancelled') {
      dispatch(snackbarShown({ message: failureMessages[result.status] }));
    }
  };
}
