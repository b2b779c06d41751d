import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '../../../components/AppText.js';
import { EmblemBadge } from '../../../components/artwork/EmblemBadge.js';
import { ListCard } from '../../../components/ListCard.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { ScreenScrollView } from '../../../components/Screen.js';
import { EMBLEMS } from '../../../constants/emblems.js';
import { ROUTES } from '../../../constants/routes.js';
import { DEFAULT_SCRIPT_CHOICE, RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { listRunes } from '../../../utils/database/runeRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';
import { ScriptPicker } from '../ScriptPicker.js';
import { RuneGrid } from './RuneGrid.js';

export function RuneLibraryPanel() {
  const navigation = useNavigation();
  const [scriptChoice, setScriptChoice] = useState(DEFAULT_SCRIPT_CHOICE);
  const query = useContentQuery(listRunes, scriptChoice.script);
  return (
    <ScreenScrollView hasBottomBar>
      <ScriptPicker value={scriptChoice} onChange={setScriptChoice} />
      <AppText preset="subtitle" color="textSecondary">
        {RUNE_SCRIPTS[scriptChoice.script].summary}
      </AppText>
      {query.latestData ? (
        <RuneGrid runes={query.latestData} isShortTwig={scriptChoice.isShortTwig} />
      ) : (
        <QueryFallback query={query} subject="The rune library" />
      )}
      <ListCard
        leading={<EmblemBadge name={EMBLEMS.history} />}
        title="How runes changed"
        subtitle="Timeline, chart and real inscriptions"
        onPress={() => navigation.navigate(ROUTES.runeHistory)}
      />
    </ScreenScrollView>
  );
}
