import { useState } from 'react';

import { BindRuneArtwork } from './BindRuneArtwork.js';
import { AppText } from '../../../components/AppText.js';
import { IconButton } from '../../../components/IconButton.js';
import { SharePreview } from '../../../components/SharePreview.js';
import { Sheet } from '../../../components/Sheet.js';
import { formatRuneNames } from '../../../utils/runes/bindRuneLayers.js';
import { resolveBindRuneName } from '../../../utils/runes/bindRuneName.js';

function ShareSheet({ bindRune, onClose }) {
  const name = resolveBindRuneName(bindRune);
  const runeNames = formatRuneNames(bindRune.layers);
  return (
    <Sheet title="Share your bind rune" onClose={onClose}>
      <SharePreview>
        <BindRuneArtwork layers={bindRune.layers} size={212} />
        <AppText preset="heading" align="center">
          {name}
        </AppText>
        {name !== runeNames && (
          <AppText preset="subtitle" color="textSecondary" align="center">
            {runeNames}
          </AppText>
        )}
      </SharePreview>
    </Sheet>
  );
}

/** getBindRune is called on a press, so that a draft's keystrokes need not render this button. */
export function BindRuneShareButton({ getBindRune, ...buttonProps }) {
  const [bindRune, setBindRune] = useState(null);
  return (
    <>
      <IconButton
        label="Share"
        icon="share-outline"
        onPress={() => setBindRune(getBindRune())}
        {...buttonProps}
      />
      {bindRune && <ShareSheet bindRune={bindRune} onClose={() => setBindRune(null)} />}
    </>
  );
}
