import { FeatureRow } from './FeatureRow.js';
import { Emblem } from '../../components/artwork/Emblem.js';
import { Medallion } from '../../components/artwork/Medallion.js';
import { DetailHeading } from '../../components/DetailHeading.js';
import { EMBLEMS } from '../../constants/emblems.js';

export function PrivacyStep() {
  const artwork = (
    <Medallion size={160}>
      <Emblem name={EMBLEMS.privacy} size={70} />
    </Medallion>
  );
  return (
    <>
      <DetailHeading
        artwork={artwork}
        title="Yours alone"
        subtitle="Everything stays on this phone"
      />
      <FeatureRow
        emblem={EMBLEMS.realms}
        color="celtic"
        title="Works anywhere"
        description="No account, no tracking and no signal needed"
      />
      <FeatureRow
        emblem={EMBLEMS.journal}
        color="user"
        title="Never uploaded"
        description="Not even to a cloud backup. To change phones, export your data from Settings."
      />
      <FeatureRow
        emblem={EMBLEMS.history}
        color="accent"
        title="Honest about age"
        description="Labels tell what is old from what is modern"
      />
    </>
  );
}
