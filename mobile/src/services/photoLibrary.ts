import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

export type LibraryImage = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'exif'>;

export interface PhotoLibrary {
  requestAccess(): Promise<boolean>;
  /** Open the system's picker. Resolves to temporary copies, or to none if it is canceled. */
  pickImages(selectionLimit: number): Promise<LibraryImage[]>;
}

export const devicePhotoLibrary: PhotoLibrary = {
  async requestAccess() {
    // Android's photo picker has no permission: it grants access to each chosen photo.
    if (Platform.OS === 'android') {
      return true;
    }
    return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
  },

  async pickImages(selectionLimit) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
      exif: true,
    });
    return assets ?? [];
  },
};
