import { useState } from 'react';

import { AppText } from '../../../components/AppText.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { ScreenScrollView } from '../../../components/Screen.js';
import { DEFAULT_SCRIPT_CHOICE, RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { listRunes } from '../../../utils/database/runeRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';
import { ScriptPicker } from '../ScriptPicker.js';
import { RuneGrid } from './RuneGrid.js';

export function RuneLibraryPanel() {
  const [scriptChoice, setScriptChoice] = useState(DEFAULT_SCRIPT_CHOICE);
  const query = useContentQuery(listRunes, scriptChoice.script);
  const { period, summary } = RUNE_SCRIPTS[scriptChoice.script];
  return (
    <ScreenScrollView isTab>
      <ScriptPicker value={scriptChoice} onChange={setScriptChoice} />
      <AppText preset="subtitle" color="textSecondary">
        {`${summary} ${period}.`}
      </AppText>
      {query.latestData ? (
        <RuneGrid runes={query.latestData} isShortTwig={scriptChoice.isShortTwig} />
      ) : (
        <QueryFallback query={query} subject="The rune library" />
      )}
    </ScreenScrollView>
  );
}
