import { Button } from '../../components/Button.js';
import { buildNoteOrigin } from '../../utils/compass/describeSpin.js';
import { useOpenNoteEditor } from '../../utils/hooks/useOpenNoteEditor.js';

export function WriteNoteButton({ spin, runes, ...buttonProps }) {
  const openNoteEditor = useOpenNoteEditor();
  return (
    <Button
      label="Write about it"
      onPress={() => openNoteEditor(buildNoteOrigin(spin, runes))}
      {...buttonProps}
    />
  );
}
