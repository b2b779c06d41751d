/** The picker is cancelled until a test calls setPickedFile. sharedFiles collects { fileName, text }. */
export function createFakeFiles() {
  let pickedFile = null;
  const sharedFiles = [];
  return {
    sharedFiles,
    setPickedFile(text, byteCount = Buffer.byteLength(text)) {
      pickedFile = { byteCount, readText: async () => text };
    },
    pickTextFile: async () => pickedFile,
    shareTextFile: async ({ fileName, text }) => void sharedFiles.push({ fileName, text }),
    shareUserDatabaseFile: jest.fn(async () => {}),
    deleteUserDatabaseFile: jest.fn(async () => {}),
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
}
