import fs from 'node:fs';

/** Reads a UTF-8 file as NFC text with LF line ends and no byte order mark. */
export function readSourceFile(filePath) {
  return new TextDecoder()
    .decode(fs.readFileSync(filePath))
    .normalize('NFC')
    .replaceAll('\r\n', '\n');
}

export function listDirectory(directory) {
  return fs.existsSync(directory)
    ? fs
        .readdirSync(directory)
        .filter((name) => !name.startsWith('.'))
        .sort()
    : [];
}
