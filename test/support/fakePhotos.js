export function createFakePhotos() {
  return {
    pickPhoto: async () => ({ uri: 'file:///album.jpg', width: 3000, height: 4000 }),
    readUploadFile: async (uri) => new Blob([uri], { type: 'image/jpeg' }),
  };
}
