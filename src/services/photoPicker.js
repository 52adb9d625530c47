import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

/** Picks from the phone's photos through the system picker, which needs no permission. */
export const photoPicker = {
  /** Resolves to `{file, byteCount}` with a value for `FormData`, or to null if the user cancels. */
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      quality: 0.8,
      // Makes iOS convert HEIC, which the server cannot read, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    if (canceled) return null;

    const [{ uri, mimeType, fileSize }] = assets;
    return { file: { uri, name: 'photo', type: mimeType ?? 'image/jpeg' }, byteCount: fileSize };
  },
};
