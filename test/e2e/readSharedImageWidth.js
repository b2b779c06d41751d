import fs from 'node:fs';

import { pressButton } from '../../scripts/browser/pageActions.js';

const PNG_WIDTH_OFFSET = 16;

/** Presses "Share image" and resolves to the width in pixels of the PNG that the preview downloads. */
export async function readSharedImageWidth(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share image'),
  ]);
  return fs.readFileSync(await download.path()).readUInt32BE(PNG_WIDTH_OFFSET);
}
