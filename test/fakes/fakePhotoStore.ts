/** An in-memory photo directory. Replace `shouldFail` to reject operations. */
export function createFakePhotoStore() {
  const files = new Map<string, string>();
  let savedCount = 0;

  function checkFailure(operation: string) {
    if (fake.shouldFail(operation)) throw new Error(`Simulated failure: ${operation}`);
  }

  const fake = {
    files,
    directoryUri: 'file:///documents/photos',
    shouldFail: (_operation: string) => false,
    savePhoto: async (base64: string) => {
      checkFailure('savePhoto');
      savedCount += 1;
      const fileName = `photo-${savedCount}.jpg`;
      files.set(fileName, base64);
      return fileName;
    },
    getPhotoUri: (fileName: string): string => `${fake.directoryUri}/${fileName}`,
    readPhoto: async (fileName: string) => {
      checkFailure('readPhoto');
      return files.get(fileName) ?? null;
    },
    deletePhotosExcept: async (keptFileName: string | null) => {
      checkFailure('deletePhotosExcept');
      for (const fileName of files.keys()) {
        if (fileName !== keptFileName) files.delete(fileName);
      }
    },
  };
  return fake;
}
