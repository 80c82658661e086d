import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

export const photos = {
  /** Resolves to `{ uri, width, height }`, or to null if the user cancels. */
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0] ?? null;
  },

  readUploadFile: async (uri) => new File(uri),
};
