import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { ProgressBar } from './ProgressBar.js';
import { SPACING } from '../constants/theme.js';
import { useRuntime } from '../utils/hooks/useRuntime.js';
import { getLevelProgress } from '../utils/xp/getLevelProgress.js';

export function LevelCard({ onPress }) {
  const totalXp = useStore(useRuntime().xpStore, (state) => state.totalXp);
  const { level, title, nextLevelXp, progress } = getLevelProgress(totalXp);
  const buttonProps = onPress && {
    onPress,
    label: `Your progress, level ${level}, ${totalXp} of ${nextLevelXp} XP`,
  };
  return (
    <Card style={styles.card} {...buttonProps}>
      <View style={styles.labels}>
        <AppText preset="cardTitle">{`Level ${level} · ${title}`}</AppText>
        <AppText preset="caption" color="textSecondary">{`${totalXp} / ${nextLevelXp} XP`}</AppText>
      </View>
      <ProgressBar label="Progress to the next level" progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
});
