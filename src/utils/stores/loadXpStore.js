import { createStore } from 'zustand';

import { getTotalXp } from '../database/xpRepository.js';

/** Mirrors the sum of xp_event in memory. announcedLevel is set while a level-up is on screen. */
export async function loadXpStore(userDatabase) {
  const totalXp = await getTotalXp(userDatabase);
  const store = createStore(() => ({ totalXp, announcedLevel: null }));
  userDatabase.subscribe(() => {
    getTotalXp(userDatabase).then(
      (currentXp) => store.setState({ totalXp: currentXp }),
      (error) => console.warn('getTotalXp failed', error),
    );
  });
  return store;
}
