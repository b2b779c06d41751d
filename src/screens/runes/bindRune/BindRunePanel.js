import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { BindRuneEditor } from './BindRuneEditor.js';
import { Formulas } from './Formulas.js';
import { SavedBindRunes } from './SavedBindRunes.js';
import { ScreenScrollView } from '../../../components/Screen.js';
import { useOpenTarget } from '../../../utils/hooks/useOpenTarget.js';
import { useToast } from '../../../utils/hooks/useToast.js';

const EMPTY_DRAFT = { name: '', layers: [] };

export function BindRunePanel() {
  const form = useForm({ defaultValues: EMPTY_DRAFT });
  const scrollViewRef = useRef(null);
  const openTarget = useOpenTarget();
  const showToast = useToast();

  function openBindRune(bindRuneId) {
    openTarget({ targetType: 'bindRune', targetId: bindRuneId });
  }

  function finishDraft(bindRuneId) {
    form.reset(EMPTY_DRAFT);
    openBindRune(bindRuneId);
  }

  function replaceDraft(draft) {
    const previousDraft = form.getValues();
    form.reset(draft);
    scrollViewRef.current.scrollTo({ y: 0 });
    if (previousDraft.layers.length > 0 || previousDraft.name !== '') {
      showToast('Your draft was replaced', {
        actionLabel: 'Undo',
        onAction: () => form.reset(previousDraft),
      });
    }
  }

  return (
    <ScreenScrollView ref={scrollViewRef} hasBottomBar hasInputs>
      <BindRuneEditor form={form} onSaved={finishDraft} />
      <SavedBindRunes onOpen={openBindRune} />
      <Formulas onUse={replaceDraft} />
    </ScreenScrollView>
  );
}
