import Animated, { ZoomIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Emblem } from '../../components/artwork/Emblem.js';
import { Medallion } from '../../components/artwork/Medallion.js';
import { Dialog } from '../../components/Dialog.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { getLevelProgress } from '../../utils/xp/getLevelProgress.js';

const ENTERING_ANIMATION = ZoomIn.duration(450);

export function LevelUpDialog() {
  const { xpStore } = useRuntime();
  const { celebratedLevel, totalXp } = useStore(xpStore);
  if (celebratedLevel === null) {
    return null;
  }
  const { title, nextLevelXp } = getLevelProgress(totalXp);
  const artwork = (
    <Animated.View entering={ENTERING_ANIMATION}>
      <Medallion size={160}>
        <Emblem name={EMBLEMS.level} size={84} />
      </Medallion>
    </Animated.View>
  );
  return (
    <Dialog
      artwork={artwork}
      title={`Level ${celebratedLevel} · ${title}`}
      message={`Your knowledge grows. The next level comes at ${nextLevelXp} XP.`}
      closeLabel="Continue"
      onClose={() => xpStore.setState({ celebratedLevel: null })}
    />
  );
}
