import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MapPane, preloadCatalogueScreens } from '../../navigation/catalogue-screens.ts';
import { OfflineOutcome } from '../../offline/offline-outcome.tsx';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { createStyles } from '../../ui/theme.ts';
import { HighlightContext, type HighlightTarget } from './highlight-context.ts';
import { searchApi } from './search-api.ts';
import { LIST_PANE_PERCENT } from './use-list-layout.ts';
import { useSearch } from './use-search.ts';

/** Becomes true when the first request of the list ends, and stays true. */
function useHasListLoaded(): boolean {
  const { search, sort } = useSearch();
  const { isSuccess, isError } = searchApi.endpoints.results.useInfiniteQueryState({ ...search, sort });
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && (isSuccess || isError)) setHasLoaded(true);
  return hasLoaded;
}

/** On desktops, puts the map beside the list in `children`. A card and its marker then highlight each other. */
export function SplitView({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useBreakpoints();
  const isOnline = useIsOnline();
  // The download of other code must not delay the first card.
  const hasListLoaded = useHasListLoaded();
  useEffect(() => {
    if (hasListLoaded) preloadCatalogueScreens();
  }, [hasListLoaded]);
  const [target, setTarget] = useState<HighlightTarget>({});
  const highlight = useMemo(() => ({ ...target, setTarget }), [target]);

  return (
    <HighlightContext value={isDesktop ? highlight : null}>
      <View style={styles.panes}>
        <View style={layoutStyles.fill}>{children}</View>
        {isDesktop && (
          <View style={styles.mapPane}>
            {isOnline ? hasListLoaded && <MapPane /> : <OfflineOutcome feature="map" />}
          </View>
        )}
      </View>
    </HighlightContext>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  mapPane: {
    width: `${100 - LIST_PANE_PERCENT}%`,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sunken,
  },
}));
