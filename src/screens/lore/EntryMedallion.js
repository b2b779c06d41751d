import { Emblem } from '../../components/artwork/Emblem.js';
import { InterlaceMedallion } from '../../components/artwork/InterlaceMedallion.js';
import { Medallion } from '../../components/artwork/Medallion.js';
import { RUNIC_TRADITIONS } from '../../constants/entries.js';

export function EntryMedallion({ entry, size = 172 }) {
  const Frame = RUNIC_TRADITIONS.includes(entry.tradition) ? Medallion : InterlaceMedallion;
  return (
    <Frame size={size}>
      <Emblem name={entry.emblem} size={Math.round(size * 0.48)} />
    </Frame>
  );
}
