import { StyleSheet } from 'react-native';

import { BindRuneShareButton } from './BindRuneShareButton.js';
import { LayerEditor } from './LayerEditor.js';
import { NameInput } from './NameInput.js';
import { RuneHint } from './RuneHint.js';
import { RunePicker } from './RunePicker.js';
import { useLayerEditing } from './useLayerEditing.js';
import { useSaveBindRune } from './useSaveBindRune.js';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { MAX_LAYER_COUNT, MIN_LAYER_COUNT } from '../../../constants/bindRune.js';
import { SPACING } from '../../../constants/theme.js';

/** form is a react-hook-form form of { id, name, layers }. onSaved receives the saved bind rune's id. */
export function BindRuneEditor({ form, onSaved }) {
  const editing = useLayerEditing(form.control);
  const saveDraft = useSaveBindRune(onSaved);
  const { layers, activeLayer } = editing;
  const isIncomplete = layers.length < MIN_LAYER_COUNT;
  const countText = (
    <AppText preset="caption" color="textSecondary">
      {`${layers.length} chosen`}
    </AppText>
  );

  return (
    <>
      <Card style={styles.card}>
        <LayerEditor
          layers={layers}
          activeLayer={activeLayer}
          onActivate={editing.setActiveRuneId}
          onChangeLayer={editing.replaceLayer}
        />
        <NameInput control={form.control} />
        <RuneHint runeId={activeLayer?.runeId} />
      </Card>
      <SectionHeading trailing={countText} style={styles.heading}>
        {`Choose ${MIN_LAYER_COUNT}–${MAX_LAYER_COUNT} runes`}
      </SectionHeading>
      <RunePicker layers={layers} onToggle={editing.toggleRune}>
        <Button
          label="Save"
          isDisabled={isIncomplete}
          onPress={() => saveDraft(form.getValues())}
          style={styles.saveButton}
        />
        <BindRuneShareButton
          getBindRune={form.getValues}
          isDisabled={isIncomplete}
          background="surfaceRaised"
        />
      </RunePicker>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tiny, padding: SPACING.small, paddingTop: SPACING.medium },
  heading: { marginTop: 0, marginBottom: -SPACING.tiny },
  saveButton: { flex: 1, minHeight: 44, paddingHorizontal: 0 },
});
