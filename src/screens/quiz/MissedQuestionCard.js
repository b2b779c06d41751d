import { StyleSheet, View } from 'react-native';

import { ExplanationCard } from './ExplanationCard.js';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { SPACING } from '../../constants/theme.js';

function AnswerLine({ label, text, icon, color }) {
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.line}>
      <Icon name={icon} size={18} color={color} />
      <AppText preset="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function MissedQuestionCard({ question }) {
  return (
    <ExplanationCard title={question.question} question={question}>
      <AnswerLine label="Your answer" text={question.chosenAnswer} icon="close" color="danger" />
      <AnswerLine label="Right answer" text={question.answer} icon="checkmark" color="success" />
    </ExplanationCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  text: { flex: 1 },
});
