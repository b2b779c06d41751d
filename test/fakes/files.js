/** The picker is cancelled until a test calls offerFile. sharedFiles collects { fileName, text }. */
export function createFakeFiles() {
  let offeredFile = null;
  const sharedFiles = [];
  return {
    sharedFiles,
    offerFile(text, byteCount = Buffer.byteLength(text)) {
      offeredFile = { byteCount, readText: async () => text };
    },
    pickTextFile: async () => offeredFile,
    shareTextFile: async ({ fileName, text }) => void sharedFiles.push({ fileName, text }),
    shareUserDatabaseFile: jest.fn(async () => {}),
    deleteUserDatabaseFile: jest.fn(async () => {}),
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
}
