import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const IsMotionReducedContext = createContext(false);

/** Reads the setting ahead of time, because a dialog needs it in its first render. */
export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactNode {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);
  return <IsMotionReducedContext value={isMotionReduced}>{children}</IsMotionReducedContext>;
}

export function useIsMotionReduced(): boolean {
  return use(IsMotionReducedContext);
}
