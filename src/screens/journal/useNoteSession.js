import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAwardXp } from '../../utils/hooks/useAwardXp.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { createNoteSession } from '../../utils/journal/createNoteSession.js';

/** Returns the note's session, which is flushed when the editor closes, blurs or leaves the foreground. */
export function useNoteSession(note) {
  const { userDatabase, services } = useRuntime();
  const navigation = useNavigation();
  const awardXp = useAwardXp();
  const [session] = useState(() =>
    createNoteSession({ userDatabase, clock: services.clock, note }),
  );

  useEffect(() => {
    // XP waits for this moment, so that a level-up never interrupts typing.
    async function finishWriting() {
      await session.flush();
      if (note.isNew && session.isStored()) {
        await awardXp({ reason: 'noteCreated', refKey: note.id, message: 'Entry saved' });
      }
    }
    const removeBlurListener = navigation.addListener('blur', session.flush);
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && finishWriting(),
    );
    return () => {
      removeBlurListener();
      subscription.remove();
      finishWriting();
    };
  }, [awardXp, navigation, note, session]);

  return session;
}
