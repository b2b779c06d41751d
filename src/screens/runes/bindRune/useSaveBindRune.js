import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { saveBindRune } from '../../../utils/database/bindRuneRepository.js';
import { useActionRunner } from '../../../utils/hooks/useActionRunner.js';
import { useRuntime } from '../../../utils/hooks/useRuntime.js';
import { useToast } from '../../../utils/hooks/useToast.js';
import { resolveBindRuneName } from '../../../utils/runes/bindRuneName.js';

/** Returns saveDraft({ id, name, layers }), which calls onSaved(id). A draft without an id is new. */
export function useSaveBindRune(onSaved) {
  const { userDatabase, services } = useRuntime();
  const runAction = useActionRunner();
  const showToast = useToast();
  const isSaving = useRef(false);

  async function writeDraft(draft) {
    const id = draft.id ?? services.random.createId();
    const bindRune = { id, name: resolveBindRuneName(draft), layers: draft.layers };
    await saveBindRune(userDatabase, bindRune, services.clock.getCurrentTime());
    Keyboard.dismiss();
    showToast('Bind rune saved');
    onSaved(id);
  }

  return async function saveDraft(draft) {
    // A double tap would otherwise save two copies.
    if (!isSaving.current) {
      isSaving.current = true;
      await runAction(
        () => writeDraft(draft),
        'Your bind rune could not be saved. Please try again.',
      );
      isSaving.current = false;
    }
  };
}
