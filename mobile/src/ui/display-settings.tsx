import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

interface DisplaySettings {
  themeName: 'light' | 'dark';
  isMotionReduced: boolean;
  /** The font size in the browser's settings, as a multiple of the default. It is 1 on phones, which scale text natively. */
  browserFontScale: number;
}

interface DisplaySettingsProviderProps {
  browserFontScale?: number;
  children: ReactNode;
}

const DisplaySettingsContext = createContext<DisplaySettings>({
  themeName: 'light',
  isMotionReduced: false,
  browserFontScale: 1,
});

/** Subscribes once for the whole app. With a subscription each, some components would miss a change of theme. */
export function DisplaySettingsProvider({ browserFontScale = 1, children }: DisplaySettingsProviderProps): ReactNode {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  const settings = useMemo<DisplaySettings>(
    () => ({ themeName, isMotionReduced, browserFontScale }),
    [themeName, isMotionReduced, browserFontScale],
  );
  return <DisplaySettingsContext value={settings}>{children}</DisplaySettingsContext>;
}

export function useDisplaySettings(): DisplaySettings {
  return use(DisplaySettingsContext);
}
