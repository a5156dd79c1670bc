import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorOutcome } from '../ui/outcome.tsx';
import { ScrollingScreen } from '../ui/screen.tsx';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollingScreen>
      <ErrorOutcome error={error} onRetry={() => void retry()} />
    </ScrollingScreen>
  );
}
