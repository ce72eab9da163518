import { useState } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { AppNavigator } from './AppNavigator';

/** After a screen's render error, Retry keeps the open account and returns to the first screen. */
export function RecoverableNavigator() {
  const [isRecovering, setIsRecovering] = useState(false);
  return (
    <ErrorBoundary onRetry={() => setIsRecovering(true)}>
      <AppNavigator isRecovering={isRecovering} />
    </ErrorBoundary>
  );
}
