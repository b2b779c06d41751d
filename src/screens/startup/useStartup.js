import { useEffect, useState } from 'react';

import { ICON_FONT_ASSETS } from '../../components/Icon.js';
import { FONT_ASSETS } from '../../constants/fontAssets.js';
import { createRuntime } from '../../utils/createRuntime.js';

async function startApp(services) {
  try {
    // The fonts load first, because the failure screen needs them too.
    await services.fonts.loadFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
    return { runtime: await createRuntime(services) };
  } catch (error) {
    return { error };
  }
}

/** Returns { runtime, error, retryStartup }. Both runtime and error are undefined while starting. */
export function useStartup(services) {
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (outcome) {
      services.splashScreen.hide();
    } else {
      startApp(services).then(setOutcome);
    }
  }, [outcome, services]);

  return { ...outcome, retryStartup: () => setOutcome(null) };
}
