import { useState } from 'react';

import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { IconButton } from './IconButton.js';

/** Asks before it calls onDelete. noun is like "entry". It is a header icon unless hasLabel is set. */
export function DeleteButton({ noun, message, hasLabel = false, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = {
    label: `Delete ${noun}`,
    icon: 'trash-outline',
    onPress: () => setIsConfirming(true),
  };

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      {hasLabel ? <Button variant="secondary" {...buttonProps} /> : <IconButton {...buttonProps} />}
      {isConfirming && (
        <Dialog
          title={`Delete this ${noun}?`}
          message={message}
          actions={[{ label: 'Delete', variant: 'danger', onPress: confirmDeletion }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
