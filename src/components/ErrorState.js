import { Medallion } from './artwork/Medallion.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { StateMessage } from './StateMessage.js';

/** It uses no content, so it also works when the app could not start. */
export function ErrorState({ title = 'Something went wrong', message, onRetry }) {
  const artwork = (
    <Medallion size={168}>
      <Icon name="thunderstorm-outline" size={60} color="accent" />
    </Medallion>
  );
  return (
    <StateMessage artwork={artwork} title={title} message={message}>
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </StateMessage>
  );
}
