import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { SPACING } from '../../constants/theme.js';

export function SpinPrompt({ prompt, isSpinning }) {
  return (
    <View style={styles.prompt}>
      <AppText preset="heading" align="center">
        {prompt}
      </AppText>
      <AppText preset="subtitle" color="textSecondary" align="center">
        {isSpinning ? 'The needle is turning…' : 'Then tap the dial, or swipe it round.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: SPACING.tiny },
});
