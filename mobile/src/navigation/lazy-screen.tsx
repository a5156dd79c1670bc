import { useEffect, useState, type ComponentType } from 'react';
import { ActivityIndicator } from 'react-native';
import { NETWORK_ERROR } from '../api/send-request.ts';
import { useDevice } from '../device/use-device.ts';
import { layoutStyles } from '../ui/layout.ts';
import { LoadingRegion } from '../ui/loading-region.tsx';
import { ErrorOutcome } from '../ui/outcome.tsx';
import { Screen } from '../ui/screen.tsx';
import { useColors } from '../ui/theme.ts';

/** By loader, so that the other screens of a loaded chunk open without a spinner. */
const loadedChunks = new WeakMap<object, Record<string, ComponentType>>();

/** Returns a screen whose code loads when it first opens. */
export function createLazyScreen<Name extends string>(
  loadChunk: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  name: Name,
): ComponentType {
  async function loadAndKeepChunk() {
    const chunk = await loadChunk();
    loadedChunks.set(loadChunk, chunk);
    return chunk;
  }

  return function LazyScreen() {
    const colors = useColors();
    const { reloadPage } = useDevice();
    const [chunk, setChunk] = useState(loadedChunks.get(loadChunk));
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (!hasFailed) loadAndKeepChunk().then(setChunk, () => setHasFailed(true));
    }, [hasFailed]);

    // After a release, the chunk that an open page refers to no longer exists.
    const retry = reloadPage ?? (() => setHasFailed(false));
    const LoadedScreen: ComponentType | undefined = chunk?.[name];
    if (LoadedScreen) return <LoadedScreen />;
    return (
      <Screen>
        {hasFailed ? (
          <ErrorOutcome error={NETWORK_ERROR} onRetry={retry} />
        ) : (
          <LoadingRegion style={layoutStyles.fill}>
            <ActivityIndicator aria-hidden color={colors.brand} style={layoutStyles.fill} />
          </LoadingRegion>
        )}
      </Screen>
    );
  };
}
