import { File, Paths } from 'expo-file-system';

import { photos } from '../../services/device/photos';

function createFile(...pathParts) {
  const file = new File(...pathParts);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

test.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
  'deleteTemporaryFile deletes only the named file in the %s cache',
  (directoryName) => {
    const files = ['1.jpg', '2.jpg'].map((name) => createFile(Paths.cache, directoryName, name));

    photos.deleteTemporaryFile(files[0].uri);

    expect(files.map(({ exists }) => exists)).toEqual([false, true]);
  },
);

test('deleteTemporaryFile keeps a file outside the cache', () => {
  const original = createFile(Paths.document, 'original.jpg');

  photos.deleteTemporaryFile(original.uri);

  expect(original.exists).toBe(true);
});

test('deleteAllTemporaryFiles deletes photos and keeps other cached files', () => {
  const files = [createFile(Paths.cache, 'Camera', '1.jpg'), createFile(Paths.cache, 'font.ttf')];

  photos.deleteAllTemporaryFiles();

  expect(files.map(({ exists }) => exists)).toEqual([false, true]);
});
