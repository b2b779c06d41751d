import { pressButton } from './pageActions.js';

/** Presses a button that opens the file picker, and chooses the file at filePath. */
export async function chooseFile(page, buttonName, filePath) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(filePath);
}
