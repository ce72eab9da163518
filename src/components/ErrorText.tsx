import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

/** An announced validation or save error. Renders nothing without `message`. */
export function ErrorText({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="caption" color="error" role="alert">
      {message}
    </AppText>
  );
}
