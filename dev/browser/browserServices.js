import { photos } from '../../services/device/photos';

/** Replacements for the device adapters that a browser lacks. */
export const browserServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  photos: {
    ...photos,
    readUploadFile: async (uri) => (await fetch(uri)).blob(),
    deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
    // A browser holds photos in memory, so none outlasts the page.
    deleteAllTemporaryFiles: () => {},
  },
};
