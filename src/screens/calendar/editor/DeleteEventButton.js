import { useState } from 'react';

import { Button } from '../../../components/Button.js';
import { Dialog } from '../../../components/Dialog.js';

export function DeleteEventButton({ title, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        label="Delete event"
        icon="trash-outline"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Delete this event?"
          message={`“${title}” and its reminders will be removed. This cannot be undone.`}
          actions={[{ label: 'Delete', variant: 'danger', onPress: confirmDeletion }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
