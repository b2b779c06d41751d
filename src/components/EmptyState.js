import { Emblem } from './artwork/Emblem.js';
import { Medallion } from './artwork/Medallion.js';
import { StateMessage } from './StateMessage.js';

export function EmptyState({ emblem, ...messageProps }) {
  const artwork = (
    <Medallion size={168}>
      <Emblem name={emblem} size={72} />
    </Medallion>
  );
  return <StateMessage artwork={artwork} {...messageProps} />;
}
