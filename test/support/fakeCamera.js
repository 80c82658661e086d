export function createFakeCamera() {
  const permission = { status: 'granted', granted: true, canAskAgain: true };
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    openPermissionSettings: jest.fn(),
  };
}
