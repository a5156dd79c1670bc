import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorOutcome } from '../ui/outcome.tsx';
import { Screen } from '../ui/screen.tsx';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <ErrorOutcome error={error} onRetry={() => void retry()} />
    </Screen>
  );
}
