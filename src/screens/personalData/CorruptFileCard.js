import { ActionCard } from './ActionCard.js';
import { useCorruptFileExport } from './useExports.js';
import { Button } from '../../components/Button.js';

export function CorruptFileCard() {
  const { startAction, isBusy, errorMessage } = useCorruptFileExport();
  return (
    <ActionCard
      icon="warning-outline"
      color="danger"
      title="Your data file is damaged"
      description="Export it first, since its text can often be recovered. Then erase all your data to start saving again, and import an earlier export if you have one."
      errorMessage={errorMessage}
    >
      <Button label="Export damaged file" isBusy={isBusy} onPress={startAction} />
    </ActionCard>
  );
}
