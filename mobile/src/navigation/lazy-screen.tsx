import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { NETWORK_ERROR } from '../api/send-request.ts';
import { useDevice } from '../device/use-device.ts';
import { layoutStyles } from '../ui/layout.ts';
import { LoadingRegion } from '../ui/loading-region.tsx';
import { ErrorOutcome } from '../ui/outcome.tsx';
import { ScrollingScreen } from '../ui/screen.tsx';
import { useColors } from '../ui/theme.ts';

type Chunk<Name extends string = string> = Record<Name, ComponentType>;

/** By loader, so that the screens of a loaded chunk open without a spinner. */
const loadedChunks = new WeakMap<object, Chunk>();

async function loadAndCacheChunk(loadChunk: () => Promise<Chunk>): Promise<Chunk> {
  const chunk = await loadChunk();
  loadedChunks.set(loadChunk, chunk);
  return chunk;
}

export function preloadChunk(loadChunk: () => Promise<Chunk>): void {
  // The first screen that needs the chunk tries again, and reports a failure.
  loadAndCacheChunk(loadChunk).catch(() => undefined);
}

/** Returns a screen whose code loads when it first opens. `Frame` wraps its loading and error states. */
export function createLazyScreen<Name extends string>(
  loadChunk: () => Promise<Chunk<NoInfer<Name>>>,
  name: Name,
  Frame: ComponentType<{ children: ReactNode }> = ScrollingScreen,
): ComponentType {
  return function LazyScreen() {
    const colors = useColors();
    const { reloadPage } = useDevice();
    const [chunk, setChunk] = useState(loadedChunks.get(loadChunk));
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (!hasFailed) loadAndCacheChunk(loadChunk).then(setChunk, () => setHasFailed(true));
    }, [hasFailed]);

    // After a release, the chunk that an open page refers to no longer exists.
    const retry = reloadPage ?? (() => setHasFailed(false));
    const LoadedScreen: ComponentType | undefined = chunk?.[name];
    if (LoadedScreen) return <LoadedScreen />;
    return (
      <Frame>
        {hasFailed ? (
          <ErrorOutcome error={NETWORK_ERROR} onRetry={retry} />
        ) : (
          <LoadingRegion style={layoutStyles.fill}>
            <ActivityIndicator aria-hidden color={colors.brand} style={layoutStyles.fill} />
          </LoadingRegion>
        )}
      </Frame>
    );
  };
}
