import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import { AppText } from '../../components/AppText.js';
import { AppTextInput } from '../../components/AppTextInput.js';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/theme.js';
import { TEXT_PRESETS } from '../../constants/typography.js';
import { formatHeading } from '../../utils/compass/angles.js';

// Unlike a Text, a TextInput takes its content as a prop, which the UI thread can set without a render.
const AnimatedTextInput = Animated.createAnimatedComponent(AppTextInput);

/** heading is a shared value in degrees. */
export function HeadingReadout({ heading, caption }) {
  const animatedProps = useAnimatedProps(() => {
    const text = formatHeading(heading.get());
    return { text, defaultValue: text };
  });
  return (
    <View>
      <AnimatedTextInput
        label="Heading"
        readOnly
        animatedProps={animatedProps}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.degrees}
      />
      <AppText preset="overline" color="textSecondary" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  degrees: {
    fontFamily: TEXT_PRESETS.title.fontFamily,
    fontSize: 42,
    fontVariant: ['lining-nums', 'tabular-nums'],
    padding: 0,
    textAlign: 'center',
  },
});
