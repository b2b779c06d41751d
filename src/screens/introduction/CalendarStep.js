import { AppText } from '../../components/AppText.js';
import { Emblem } from '../../components/artwork/Emblem.js';
import { Medallion } from '../../components/artwork/Medallion.js';
import { Card } from '../../components/Card.js';
import { DetailHeading } from '../../components/DetailHeading.js';
import { HemisphereControl } from '../../components/HemisphereControl.js';
import { TraditionSwitches } from '../../components/TraditionSwitches.js';
import { EMBLEMS } from '../../constants/emblems.js';

export function CalendarStep() {
  const artwork = (
    <Medallion size={140}>
      <Emblem name={EMBLEMS.calendar} size={64} />
    </Medallion>
  );
  return (
    <>
      <DetailHeading
        artwork={artwork}
        title="Your year"
        subtitle="Whose feasts should the calendar show?"
      />
      <Card>
        <TraditionSwitches />
      </Card>
      <AppText preset="label">Your hemisphere</AppText>
      <HemisphereControl />
    </>
  );
}
