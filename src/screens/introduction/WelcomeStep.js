import { FeatureRow } from './FeatureRow.js';
import { AppMark } from '../../components/artwork/AppMark.js';
import { DetailHeading } from '../../components/DetailHeading.js';
import { EMBLEMS } from '../../constants/emblems.js';

export function WelcomeStep() {
  return (
    <>
      <DetailHeading
        artwork={<AppMark size={190} />}
        title="Runestead"
        subtitle="Norse, Celtic and Germanic lore"
      />
      <FeatureRow
        emblem={EMBLEMS.reading}
        color="accent"
        title="The Eddas and sagas"
        description="In full, in modern English"
      />
      <FeatureRow
        emblem={EMBLEMS.gods}
        color="norse"
        title="Gods and creatures"
        description="Each linked to the lines that tell of them"
      />
      <FeatureRow
        emblem={EMBLEMS.runes}
        color="anglosaxon"
        title="Runes"
        description="Learn, write, bind and cast them"
      />
      <FeatureRow
        emblem={EMBLEMS.calendar}
        color="celtic"
        title="Calendar and journal"
        description="Keep the old feasts, and your own notes"
      />
    </>
  );
}
