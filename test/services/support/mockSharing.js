/** Replaces expo-sharing and returns the list of shared files. Both platforms need a file URI. */
export function mockSharing(fileSystem) {
  const sharedFiles = [];
  jest.doMock("expo-sharing", () => ({
    async shareAsync(uri, { mimeType }) {
      if (!uri.startsWith("file://") || !fileSystem.files.has(uri)) {
        throw new Error(`Not allowed to read file ${uri}`);
      }
      sharedFiles.push({ uri, mimeType });
    }
  }));
  return sharedFiles;
}
