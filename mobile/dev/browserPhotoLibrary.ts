import { devicePhotoLibrary, type PhotoLibrary } from '@/services/photoLibrary';

/** A browser's file chooser has no permission, so a stored value stands in for a denial. */
export const browserPhotoLibrary: PhotoLibrary = {
  ...devicePhotoLibrary,
  requestAccess: async () => localStorage.getItem('dev.photoLibraryAccess') !== 'denied',
};
