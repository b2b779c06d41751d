import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useNeedle } from './useNeedle.js';
import { CAST_PAUSE_MS } from '../../constants/compass.js';
import { formatDrawnRune } from '../../utils/compass/describeSpin.js';
import { drawRunes } from '../../utils/compass/drawRunes.js';
import { addSpin } from '../../utils/database/compassRepository.js';
import { useAwardXp } from '../../utils/hooks/useAwardXp.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';

const IDLE_STATE = {
  isSpinning: false,
  revealedRunes: [],
  spin: null,
  points: 0,
  hasSaveFailed: false,
};

/** Draws from runes, spins the needle to each drawn rune in turn, then records the spin and its XP. */
export function useCompassSpin(runes) {
  const { userDatabase, services } = useRuntime();
  const awardXp = useAwardXp();
  const { needleAngle, spinNeedle } = useNeedle();
  const [state, setState] = useState(IDLE_STATE);
  // State alone would not block a second tap that arrives before the next render.
  const isBusy = useRef(false);

  async function recordSpin(spin) {
    const finishedState = { ...IDLE_STATE, revealedRunes: spin.runes, spin };
    try {
      await addSpin(userDatabase, spin);
      const points = await awardXp({ reason: 'compassSpin', refKey: spin.id });
      setState({ ...finishedState, points });
    } catch (error) {
      console.warn(`addSpin failed for spin.id ${spin.id}`, error);
      setState({ ...finishedState, hasSaveFailed: true });
    }
  }

  async function runSpin(runeCount, { direction, strength }) {
    const drawnRunes = drawRunes(runes, runeCount, services.random.getRandomNumber);
    for (const [index, drawnRune] of drawnRunes.entries()) {
      setState({ ...IDLE_STATE, isSpinning: true, revealedRunes: drawnRunes.slice(0, index) });
      const isAtRest = await spinNeedle({
        runeId: drawnRune.runeId,
        direction,
        // The spins of a cast are as short as possible, since there are three.
        strength: runeCount > 1 ? 0 : strength,
        delayMs: index > 0 ? CAST_PAUSE_MS : 0,
      });
      if (!isAtRest) {
        return;
      }
      AccessibilityInfo.announceForAccessibility(formatDrawnRune(drawnRune));
    }
    await recordSpin({
      id: services.random.createId(),
      runes: drawnRunes,
      createdAt: services.clock.getCurrentTime().toISOString(),
    });
  }

  async function runUnlessBusy(action) {
    if (!isBusy.current) {
      isBusy.current = true;
      await action();
      isBusy.current = false;
    }
  }

  return {
    ...state,
    needleAngle,
    startSpin: (runeCount, motion) => runUnlessBusy(() => runSpin(runeCount, motion)),
    retrySave: () => runUnlessBusy(() => recordSpin(state.spin)),
    clearSpin: () => setState(IDLE_STATE),
  };
}
