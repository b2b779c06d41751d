import { useActionRunner } from './useActionRunner.js';
import { useServices } from './useRuntime.js';
import { useToast } from './useToast.js';

/** Returns copyText(text), which confirms with a toast. */
export function useCopyText() {
  const { clipboard } = useServices();
  const showToast = useToast();
  const runAction = useActionRunner();

  return (text) =>
    runAction(async () => {
      await clipboard.copyText(text);
      showToast('Copied', { icon: 'copy' });
    }, 'The text could not be copied.');
}
