/** `temporaryUris` holds the files that the picker and the exporter have written to the cache. */
export function createFakePhotos() {
  const temporaryUris = new Set();
  let fileCount = 0;

  function createTemporaryFile(directoryName) {
    fileCount += 1;
    const uri = `file:///cache/${directoryName}/${fileCount}.jpg`;
    temporaryUris.add(uri);
    return uri;
  }

  return {
    temporaryUris,
    pickPhoto: jest.fn(async () => createTemporaryFile('ImagePicker')),
    readSize: jest.fn(async () => ({ width: 3000, height: 4000 })),
    exportJpeg: jest.fn(async () => createTemporaryFile('ImageManipulator')),
    readUploadFile: async (uri) => new Blob([uri], { type: 'image/jpeg' }),
    deleteTemporaryFile: jest.fn((uri) => temporaryUris.delete(uri)),
    deleteAllTemporaryFiles: () => temporaryUris.clear(),
  };
}
