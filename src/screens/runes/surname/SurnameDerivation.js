import { AppText } from '../../../components/AppText.js';
import { FactTable } from '../../../components/FactTable.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { PARENT_TYPE_LABELS } from '../../../constants/patronymics.js';

const RUNES_NOTE =
  'The runes are Younger Futhark, letter for letter. A Viking Age carver would seldom have doubled a rune.';
const NO_RUNES_NOTE = 'Spell both names in Latin letters to see them in Younger Futhark.';

export function SurnameDerivation({ surname }) {
  const { parentType, parentName, genitive, explanation, suffix, childType, patronymic } = surname;
  return (
    <>
      <SectionHeading trailing={<ProvenanceLabel provenance="reconstructed" />}>
        How it was made
      </SectionHeading>
      <FactTable
        facts={[
          { label: PARENT_TYPE_LABELS[parentType], value: parentName },
          { label: 'Possessive', value: `${genitive}. ${explanation}` },
          { label: 'Ending', value: `-${suffix}, “${childType}”` },
          { label: 'Surname', value: `${genitive} + ${suffix} = ${patronymic}` },
        ]}
      />
      <AppText preset="caption" color="textSecondary">
        {surname.runes ? RUNES_NOTE : NO_RUNES_NOTE}
      </AppText>
    </>
  );
}
