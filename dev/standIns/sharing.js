import { downloadFile } from './downloadFile.js';
import { SHARED_IMAGE_WIDTH_PX } from '../../src/utils/device/sharing.js';

/** Downloads the image, since a desktop browser has no share sheet. */
export const browserSharing = {
  async shareView(viewRef, viewSize) {
    // Imported on use, because html2canvas needs the DOM at import.
    const { default: html2canvas } = await import('html2canvas');
    const canvas = await html2canvas(viewRef.current, {
      scale: SHARED_IMAGE_WIDTH_PX / viewSize.width,
      logging: false,
    });
    downloadFile('runestead.png', canvas.toDataURL());
  },
};
