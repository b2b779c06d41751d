import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

const OPTION_LETTERS = 'ABCD';
const MARKS = {
  right: { color: 'success', icon: 'checkmark', label: 'right answer' },
  wrong: { color: 'danger', icon: 'close', label: 'wrong answer' },
};

function getMark(option, answer, chosenAnswer) {
  if (option === answer) {
    return MARKS.right;
  }
  return option === chosenAnswer ? MARKS.wrong : null;
}

export function AnswerOption({ option, index, answer, chosenAnswer, onPress }) {
  const { colors } = useTheme();
  const isAnswered = chosenAnswer !== undefined;
  const mark = isAnswered ? getMark(option, answer, chosenAnswer) : null;
  return (
    <Card
      role="radio"
      label={mark ? `${option}, ${mark.label}` : option}
      aria-checked={option === chosenAnswer}
      // isDisabled would also fade the right answer.
      disabled={isAnswered}
      borderColor={mark?.color}
      onPress={onPress}
      style={[styles.option, mark && { backgroundColor: `${colors[mark.color]}1F` }]}
    >
      <EmblemBadge size={32} color={mark?.color ?? 'textSecondary'}>
        {mark ? (
          <Icon name={mark.icon} size={19} color={mark.color} />
        ) : (
          <AppText isCompact preset="label" color="textSecondary">
            {OPTION_LETTERS[index]}
          </AppText>
        )}
      </EmblemBadge>
      <AppText color={isAnswered && !mark ? 'textSecondary' : 'textPrimary'} style={styles.text}>
        {option}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 10,
  },
  text: { flex: 1, fontSize: 18 },
});
