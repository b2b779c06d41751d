import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const SHARED_IMAGE_WIDTH_PX = 1200;

export const sharing = {
  /** Captures a view of the given layout size as a PNG that is SHARED_IMAGE_WIDTH_PX wide, and shares it. */
  async shareView(viewRef, viewSize) {
    // react-native-view-shot takes the size in points on iOS and in pixels on Android.
    const width = SHARED_IMAGE_WIDTH_PX / (Platform.OS === 'ios' ? PixelRatio.get() : 1);
    const height = Math.round((width * viewSize.height) / viewSize.width);
    const uri = await captureRef(viewRef, { format: 'png', width, height });
    // iOS returns a bare path.
    await shareAsync(uri.startsWith('file://') ? uri : `file://${uri}`, {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
};
