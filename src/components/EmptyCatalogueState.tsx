import { useRefreshAll } from '../hooks/useRefreshAll';
import { EmptyState } from './EmptyState';

/** For a studio that has published no session yet. */
export function EmptyCatalogueState() {
  const refreshAll = useRefreshAll();
  return (
    <EmptyState
      title="Sessions are on their way"
      message="Our coaches are getting the first ones ready."
      action={{ label: 'Check again', onPress: refreshAll }}
    />
  );
}
