import serif from '@expo-google-fonts/alegreya/400Regular/Alegreya_400Regular.ttf';
import serifItalic from '@expo-google-fonts/alegreya/400Regular_Italic/Alegreya_400Regular_Italic.ttf';
import serifBold from '@expo-google-fonts/alegreya/700Bold/Alegreya_700Bold.ttf';
import sans from '@expo-google-fonts/alegreya-sans/400Regular/AlegreyaSans_400Regular.ttf';
import sansBold from '@expo-google-fonts/alegreya-sans/700Bold/AlegreyaSans_700Bold.ttf';
import smallCaps from '@expo-google-fonts/alegreya-sc/AlegreyaSC_700Bold.ttf';

import { FONTS } from './typography.js';
import ogham from '../../assets/fonts/NotoSansOgham-Regular.ttf';
import runic from '../../assets/fonts/NotoSansRunic-Regular.ttf';

// Single files are imported because each package index bundles every weight.
export const FONT_ASSETS = {
  [FONTS.serif]: serif,
  [FONTS.serifItalic]: serifItalic,
  [FONTS.serifBold]: serifBold,
  [FONTS.sans]: sans,
  [FONTS.sansBold]: sansBold,
  [FONTS.smallCaps]: smallCaps,
  [FONTS.runic]: runic,
  [FONTS.ogham]: ogham,
};
