import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from './AlertText.js';
import { AppText, MaxFontScaleContext } from './AppText.js';
import { RADII, SPACING } from '../constants/theme.js';
import { InterlaceDivider } from './artwork/InterlaceDivider.js';
import { Button } from './Button.js';
import { useServices } from '../utils/hooks/useRuntime.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** The content of a Sheet that shows children on a framed card and shares that card as a PNG. */
export function SharePreview({ children }) {
  const { colors } = useTheme();
  const { sharing } = useServices();
  const cardRef = useRef(null);
  const cardSize = useRef(null);
  const [status, setStatus] = useState('idle');

  async function shareCard() {
    setStatus('sharing');
    try {
      await sharing.shareView(cardRef, cardSize.current);
      setStatus('idle');
    } catch (error) {
      console.warn('sharing.shareView failed', error);
      setStatus('failed');
    }
  }

  return (
    <>
      {/* Android can capture only a view that is not collapsed, and needs an opaque background. */}
      <View
        ref={cardRef}
        collapsable={false}
        onLayout={(event) => {
          cardSize.current = event.nativeEvent.layout;
        }}
        style={[styles.card, { backgroundColor: colors.surface }]}
      >
        <View style={[styles.frame, { borderColor: colors.accent }]}>
          {/* The image is for someone else, so it ignores this phone's font scale. */}
          <MaxFontScaleContext value={1}>
            {children}
            <InterlaceDivider />
            <AppText preset="smallCaps" color="textSecondary">
              Runestead
            </AppText>
          </MaxFontScaleContext>
        </View>
      </View>
      {status === 'failed' && (
        <AlertText align="center">The image could not be shared. Please try again.</AlertText>
      )}
      <Button
        label="Share image"
        icon="share-outline"
        isBusy={status === 'sharing'}
        onPress={shareCard}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', maxWidth: 420, padding: SPACING.medium },
  frame: {
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.screen,
    borderWidth: 1,
    borderRadius: RADII.small / 2,
  },
});
