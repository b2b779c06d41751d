import { StyleSheet } from 'react-native';

import { SurnameDerivation } from './SurnameDerivation.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EntryCard } from '../../../components/EntryCard.js';
import { IconButton } from '../../../components/IconButton.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { SPACING } from '../../../constants/theme.js';
import { useCopyText } from '../../../utils/hooks/useCopyText.js';
import { useFavourite } from '../../../utils/hooks/useFavourite.js';
import { findParentTypeWarning, listSurnameEntries } from '../../../utils/names/nameEntries.js';
import { ACTION_STYLE, ActionRow, ICON_ACTION_STYLE } from '../ActionRow.js';
import { ShareButton } from '../ShareButton.js';
import { SurnameHeading } from './SurnameHeading.js';
import { AlertText } from '../../../components/AlertText.js';

/** surname is the result of buildSurname. */
export function SurnameResult({ surname, nameEntries }) {
  const copyText = useCopyText();
  const { isFavourite, toggleFavourite } = useFavourite({
    targetType: 'surname',
    targetId: surname.id,
    label: surname.fullName,
  });
  const warning = findParentTypeWarning(nameEntries, surname);
  const entries = listSurnameEntries(nameEntries, surname);
  return (
    <>
      {warning && <AlertText preset="caption">{warning}</AlertText>}
      <Card style={styles.plate}>
        <SurnameHeading surname={surname} />
      </Card>
      <ActionRow>
        <Button
          label={isFavourite ? 'Saved' : 'Save'}
          icon={isFavourite ? 'star' : 'star-outline'}
          onPress={toggleFavourite}
          style={ACTION_STYLE}
        />
        <ShareButton title="Share your name" variant="secondary" style={ACTION_STYLE}>
          <SurnameHeading surname={surname} />
        </ShareButton>
        <IconButton
          label="Copy name"
          icon="copy-outline"
          size={20}
          background="surfaceRaised"
          onPress={() => copyText([surname.fullName, surname.runes].filter(Boolean).join('\n'))}
          style={ICON_ACTION_STYLE}
        />
      </ActionRow>
      <SurnameDerivation surname={surname} />
      {entries.length > 0 && <SectionHeading>What the names mean</SectionHeading>}
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  plate: { gap: SPACING.small, paddingVertical: SPACING.screen },
});
