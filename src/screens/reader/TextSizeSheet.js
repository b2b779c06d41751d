import { ReadingSizeControl } from '../../components/ReadingSizeControl.js';
import { Sheet } from '../../components/Sheet.js';
import { ThemeControl } from '../../components/ThemeControl.js';

export function TextSizeSheet({ onClose }) {
  return (
    <Sheet title="Text size and theme" onClose={onClose}>
      <ReadingSizeControl />
      <ThemeControl />
    </Sheet>
  );
}
