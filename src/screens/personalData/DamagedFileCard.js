import { Button } from '../../components/Button.js';
import { ActionCard } from './ActionCard.js';
import { useDamagedFileExport } from './useExports.js';

export function DamagedFileCard() {
  const { run, isBusy, problem } = useDamagedFileExport();
  return (
    <ActionCard
      icon="warning-outline"
      color="danger"
      title="Your data file is damaged"
      description="Export it first, since its text can often be recovered. Then erase all your data to start saving again, and import an earlier export if you have one."
      problem={problem}
    >
      <Button label="Export damaged file" isBusy={isBusy} onPress={run} />
    </ActionCard>
  );
}
