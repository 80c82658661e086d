import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// The subdirectories of the app's cache in which the three Expo modules write their output.
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export const photos = {
  /** Resolves to the URI of a temporary copy, or to null if the user cancels. */
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0].uri ?? null;
  },

  /** Resolves to the size in pixels after EXIF orientation. Rejects if `uri` cannot be decoded. */
  readSize: (uri) =>
    renderImage(ImageManipulator.manipulate(uri), ({ width, height }) => ({ width, height })),

  /** Resolves to the URI of a new temporary JPEG, which has no EXIF data such as the location. */
  async exportJpeg(uri, { cropRectangle, scaledSize, rotation, quality }) {
    // Rotation is last because iOS rounds its output size down, and then rejects a full-size crop.
    const context = ImageManipulator.manipulate(uri)
      .crop(cropRectangle)
      .resize(scaledSize)
      .rotate(rotation);
    const jpeg = await renderImage(context, (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    );
    return jpeg.uri;
  },

  readUploadFile: async (uri) => new File(uri),

  /** Looks the file up by name in the cache, so no `uri` can delete the user's original. */
  deleteTemporaryFile(uri) {
    const fileName = new File(uri).name;
    deleteExistingEntries(
      TEMPORARY_DIRECTORY_NAMES.map((name) => new File(Paths.cache, name, fileName)),
    );
  },

  deleteAllTemporaryFiles() {
    deleteExistingEntries(
      TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)),
    );
  },
};

/** Resolves to `readImage(image)`, then frees the bitmaps without waiting for garbage collection. */
async function renderImage(context, readImage) {
  let image;
  try {
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

function deleteExistingEntries(entries) {
  for (const entry of entries.filter(({ exists }) => exists)) {
    try {
      entry.delete();
    } catch {
      // A failed deletion must not stop the app. The next launch deletes the entry.
    }
  }
}
