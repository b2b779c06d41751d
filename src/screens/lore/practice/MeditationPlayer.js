import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { ScreenScrollView } from '../../../components/Screen.js';
import { StateMessage } from '../../../components/StateMessage.js';
import { ROUTES } from '../../../constants/routes.js';
import { SPACING } from '../../../constants/theme.js';
import { useReadingStyle } from '../../../utils/hooks/useReadingStyle.js';
import { EntryMedallion } from '../EntryMedallion.js';
import { BreathingHalo } from './BreathingHalo.js';
import { MeditationControls } from './MeditationControls.js';
import { useMeditation } from './useMeditation.js';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement.js';

function MeditationEnd({ entry }) {
  const navigation = useNavigation();
  const origin = { targetType: 'entry', targetId: entry.id, label: entry.title };
  return (
    <StateMessage
      artwork={<EntryMedallion entry={entry} />}
      title="The meditation is over"
      message="Stay as long as you like before you get up."
    >
      <Button label="Done" onPress={() => navigation.goBack()} style={styles.done} />
      <Button
        label="Write about it"
        variant="plain"
        onPress={() => navigation.dispatch(StackActions.replace(ROUTES.noteEditor, { origin }))}
      />
    </StateMessage>
  );
}

export function MeditationPlayer({ entry }) {
  const [state, dispatch] = useMeditation(entry.steps);
  const readingStyle = useReadingStyle();
  const haloSize = Math.min(Math.max((useWindowDimensions().height - 380) * 0.6, 110), 380);
  const scrollViewRef = useRef(null);

  // With large text, the previous step may have been scrolled to its end.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [state.stepIndex]);

  useAnnouncement(!state.isVoiceOn && entry.steps[state.stepIndex].text);

  if (state.status === 'finished') {
    return <MeditationEnd entry={entry} />;
  }
  const { heading, text } = entry.steps[state.stepIndex];
  return (
    <>
      <ScreenScrollView hasBottomBar ref={scrollViewRef} contentStyle={styles.content}>
        <BreathingHalo size={haloSize} isMoving={state.status === 'playing'}>
          <EntryMedallion entry={entry} size={haloSize * 0.62} />
        </BreathingHalo>
        {heading && (
          <AppText role="heading" preset="heading" align="center">
            {heading}
          </AppText>
        )}
        <AppText preset="reading" align="center" style={readingStyle}>
          {text}
        </AppText>
      </ScreenScrollView>
      <MeditationControls state={state} dispatch={dispatch} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.medium },
  done: { minWidth: 200 },
});
