import { useCorruptFileExport } from './useExports.js';
import { Emblem } from '../../components/artwork/Emblem.js';
import { Medallion } from '../../components/artwork/Medallion.js';
import { Dialog } from '../../components/Dialog.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement.js';

const PARAGRAPHS = [
  'The file with your journal, events and progress cannot be read. It has been left exactly as it is. Export it, since its text can often be recovered.',
  'You can keep using Runestead, but changes last only until you close it. To start saving again, go to Your data in Settings.',
];

export function CorruptDatabaseDialog({ onClose }) {
  const { startAction, isBusy, errorMessage } = useCorruptFileExport();
  useAnnouncement(errorMessage);
  return (
    <Dialog
      artwork={
        <Medallion size={112} color="danger">
          <Emblem name={EMBLEMS.unavailable} size={48} color="danger" />
        </Medallion>
      }
      title="Your data file is damaged"
      message={[...PARAGRAPHS, errorMessage].filter(Boolean).join('\n\n')}
      actions={[{ label: 'Export damaged file', isBusy, onPress: startAction }]}
      closeLabel="Continue"
      onClose={onClose}
    />
  );
}
