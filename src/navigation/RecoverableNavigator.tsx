import { useState } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { useConnectivityReporting } from '../hooks/useConnectivity';
import { useDocumentInvalidation } from '../hooks/useDocuments';
import { useRecordInvalidation } from '../hooks/useRecords';
import { AppNavigator } from './AppNavigator';

/** After a screen's render error, Retry keeps the open account and returns to the first screen. */
export function RecoverableNavigator() {
  const [isRecovering, setIsRecovering] = useState(false);
  // Above the boundary, because the query cache outlives an error and must not go stale.
  useConnectivityReporting();
  useDocumentInvalidation();
  useRecordInvalidation();
  return (
    <ErrorBoundary onRetry={() => setIsRecovering(true)}>
      <AppNavigator isRecovering={isRecovering} />
    </ErrorBoundary>
  );
}
