import { useState } from 'react';

import { AppText } from '../../components/AppText.js';
import { Chip } from '../../components/Chip.js';
import { Sheet } from '../../components/Sheet.js';

/** about has one paragraph per line. */
export function AboutTextButton({ about }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label="About this text"
        icon="information-circle-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="About this text" onClose={() => setIsOpen(false)}>
          {about
            .trim()
            .split('\n')
            .map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
        </Sheet>
      )}
    </>
  );
}
