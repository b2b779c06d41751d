import { useState } from 'react';

import { ActionCard } from './ActionCard.js';
import { EraseDialog } from './EraseDialog.js';
import { Button } from '../../components/Button.js';

export function EraseCard() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ActionCard
      icon="flame-outline"
      color="danger"
      title="Start afresh"
      description="Remove everything you have written, saved and earned. The texts and lore stay."
    >
      <Button label="Erase all my data" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && <EraseDialog onClose={() => setIsConfirming(false)} />}
    </ActionCard>
  );
}
