import { useState } from 'react';

import { ScreenScrollView } from '../../../components/Screen.js';
import { DEFAULT_SCRIPT_CHOICE } from '../../../constants/runeScripts.js';
import { ScriptPicker } from '../ScriptPicker.js';
import { TranslatorEditor } from './TranslatorEditor.js';

export function TranslatorPanel() {
  const [scriptChoice, setScriptChoice] = useState(DEFAULT_SCRIPT_CHOICE);
  return (
    <ScreenScrollView hasBottomBar hasInputs>
      <ScriptPicker value={scriptChoice} onChange={setScriptChoice} />
      <TranslatorEditor scriptChoice={scriptChoice} />
    </ScreenScrollView>
  );
}
