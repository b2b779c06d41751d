import { updateEventPreference } from '../../utils/database/calendarRepository.js';
import { useActionRunner } from '../../utils/hooks/useActionRunner.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';

/** Returns updatePreference(event, changes), which resolves to whether the change was saved. */
export function useUpdateEventPreference() {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  return (event, changes) =>
    runAction(
      () => updateEventPreference(runtime, event, changes),
      'This change could not be saved. Please try again.',
    );
}
