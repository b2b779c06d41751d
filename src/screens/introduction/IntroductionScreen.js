import { useEffect, useState } from 'react';
import { BackHandler, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CalendarStep } from './CalendarStep.js';
import { PrivacyStep } from './PrivacyStep.js';
import { WelcomeStep } from './WelcomeStep.js';
import { Glow } from '../../components/artwork/Glow.js';
import { Button } from '../../components/Button.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme.js';
import { useUpdateSettings } from '../../utils/hooks/useSetting.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

const STEPS = [WelcomeStep, CalendarStep, PrivacyStep];

function StepDots({ stepIndex }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
      style={styles.dots}
    >
      {STEPS.map((_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: index === stepIndex ? colors.accent : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

export function IntroductionScreen() {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const updateSettings = useUpdateSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const finishIntroduction = () => updateSettings({ hasSeenIntroduction: true });

  useEffect(() => {
    if (stepIndex === 0) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  return (
    <View style={styles.screen}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Glow centerY={Math.max(220, height / 2 - 200)} />
      </View>
      <View
        style={[
          styles.column,
          { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.large },
        ]}
      >
        <View style={styles.header}>
          <Button label="Skip" variant="plain" onPress={finishIntroduction} />
          {stepIndex > 0 && (
            <Button label="Back" variant="plain" onPress={() => setStepIndex(stepIndex - 1)} />
          )}
        </View>
        <ScrollView key={stepIndex} contentContainerStyle={styles.content}>
          <Step />
        </ScrollView>
        <StepDots stepIndex={stepIndex} />
        <Button
          label={isLastStep ? 'Begin' : 'Next'}
          onPress={isLastStep ? finishIntroduction : () => setStepIndex(stepIndex + 1)}
          style={styles.next}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.large,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.large,
  },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.medium,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  next: { marginHorizontal: SPACING.screen },
});
