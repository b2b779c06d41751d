import { updateEventPreference } from '../../utils/database/calendarRepository.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { useActionRunner } from '../../utils/hooks/useToast.js';

/** Returns updatePreference(event, changes), which resolves to whether the change was saved. */
export function useUpdateEventPreference() {
  const { userDatabase, services } = useRuntime();
  const runAction = useActionRunner();
  return (event, changes) =>
    runAction(
      () => updateEventPreference(userDatabase, event, changes, services.clock.getCurrentTime()),
      'This change could not be saved. Please try again.',
    );
}
