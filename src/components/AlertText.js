import { AppText } from './AppText.js';
import { useAnnouncement } from '../utils/hooks/useAnnouncement.js';

/** An error message, which screen readers speak when it appears. children is a string. */
export function AlertText({ children, ...textProps }) {
  useAnnouncement(children);
  return (
    <AppText role="alert" color="danger" {...textProps}>
      {children}
    </AppText>
  );
}
