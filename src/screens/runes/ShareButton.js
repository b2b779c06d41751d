import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button.js';
import { SharePreview } from '../../components/SharePreview.js';
import { Sheet } from '../../components/Sheet.js';

/** Opens a sheet that previews children as an image and shares it. */
export function ShareButton({ title, children, ...buttonProps }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Button label="Share" icon="share-outline" onPress={openSheet} {...buttonProps} />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <SharePreview>{children}</SharePreview>
        </Sheet>
      )}
    </>
  );
}
