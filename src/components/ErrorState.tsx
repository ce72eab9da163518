import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  isRetrying?: boolean;
}

export function ErrorState({
  onRetry,
  title = 'We couldn’t load this',
  message = 'Check your connection and try again.',
  isRetrying,
}: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      illustration="meditation"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
