import { useEffect, useState, type ComponentType } from 'react';
import { ActivityIndicator } from 'react-native';
import { NETWORK_ERROR } from '../api/send-request.ts';
import { layoutStyles } from '../ui/layout.ts';
import { LoadingRegion } from '../ui/loading-region.tsx';
import { ErrorOutcome } from '../ui/outcome.tsx';
import { Screen } from '../ui/screen.tsx';
import { useColors } from '../ui/theme.ts';

/** Returns a screen whose code loads when it first opens. Unlike React.lazy, it can try a failed download again. */
export function createLazyScreen<Name extends string>(
  loadChunk: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  name: Name,
): ComponentType {
  let loadedChunk: Record<Name, ComponentType> | undefined;
  const loadAndKeepChunk = async () => (loadedChunk ??= await loadChunk());

  return function LazyScreen() {
    const colors = useColors();
    const [chunk, setChunk] = useState(loadedChunk);
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (!hasFailed) loadAndKeepChunk().then(setChunk, () => setHasFailed(true));
    }, [hasFailed]);

    const LoadedScreen: ComponentType | undefined = chunk?.[name];
    if (LoadedScreen) return <LoadedScreen />;
    return (
      <Screen>
        {hasFailed ? (
          <ErrorOutcome error={NETWORK_ERROR} onRetry={() => setHasFailed(false)} />
        ) : (
          <LoadingRegion style={layoutStyles.fill}>
            <ActivityIndicator aria-hidden color={colors.brand} style={layoutStyles.fill} />
          </LoadingRegion>
        )}
      </Screen>
    );
  };
}
