import { useCallback } from 'react';

import { useActionRunner } from './useActionRunner.js';
import { useRuntime } from './useRuntime.js';
import { useToast } from './useToast.js';
import { awardXp } from '../database/xpRepository.js';
import { getLevelProgress } from '../xp/getLevelProgress.js';

/**
 * Returns a function that takes { reason, refKey, count, message } and resolves to the points awarded.
 * If message is given, a toast shows it with the points. A new level shows a banner.
 */
export function useAwardXp() {
  const { userDatabase, services, settingsStore, xpStore } = useRuntime();
  const showToast = useToast();
  const runAction = useActionRunner();

  return useCallback(
    async ({ message, ...award }) => {
      let result = { points: 0 };
      await runAction(async () => {
        result = await awardXp(userDatabase, award, services.clock.getCurrentTime());
      }, 'Your progress could not be saved.');

      const { points, totalXp } = result;
      if (points > 0 && !settingsStore.getState().settings.isXpHidden) {
        const { level } = getLevelProgress(totalXp);
        if (level > getLevelProgress(totalXp - points).level) {
          xpStore.setState({ announcedLevel: level });
        }
        if (message) {
          showToast(`${message} · +${points} XP`, { icon: 'sparkles' });
        }
      }
      return points;
    },
    [runAction, services, settingsStore, showToast, userDatabase, xpStore],
  );
}
