import { downloadFile } from './downloadFile.js';

function pickTextFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ byteCount: file.size, readText: () => file.text() });
    });
    input.click();
  });
}

async function shareTextFile({ fileName, text }) {
  downloadFile(fileName, URL.createObjectURL(new Blob([text])));
}

/** Downloads stand in for the share sheet, and a file input for the document picker. */
export function createBrowserFiles() {
  return {
    pickTextFile,
    shareTextFile,
    // The corruptDatabase scenario has no file, and a browser keeps no temporary ones.
    shareUserDatabaseFile: () => shareTextFile({ fileName: 'runestead-damaged.db', text: '' }),
    async deleteUserDatabaseFile() {
      const url = new URL(window.location.href);
      url.searchParams.delete('scenario');
      window.history.replaceState(null, '', url);
    },
    deleteTemporaryFiles: async () => {},
  };
}
