import SearchIcon from 'lucide-react-native/icons/search';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { offlineTexts } from '../../offline/texts.ts';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { Badge } from '../../ui/badge.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, FLOATING_SHADOW, RADIUS, SPACE, TOUCH_TARGET } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { countFilters, listLocationLabels } from './active-filters.ts';
import { searchTexts } from './texts.ts';
import { useSearch } from './use-search.ts';

/** The location pill and the filter button. `isFloating` styles them for use over the map. */
export function SearchBar({ isFloating }: { isFloating?: boolean }): ReactNode {
  const translator = useTexts(searchTexts);
  const { t } = translator;
  const styles = useStyles();
  const { search } = useSearch();
  const isOnline = useIsOnline();
  const offline = useTexts(offlineTexts);
  const place = isOnline ? listLocationLabels(search, translator).join(', ') : '';
  const prompt = isOnline ? t('placePrompt') : offline.t('search');
  const filterCount = countFilters(search, translator);

  return (
    <View style={layoutStyles.row}>
      <Touchable
        label={place ? t('changePlace', { place }) : prompt}
        disabled={!isOnline}
        href="/filters?focus=place"
        style={[styles.pill, isFloating ? FLOATING_SHADOW : styles.outlined]}
      >
        <Icon source={SearchIcon} />
        <Text
          color={place ? 'ink' : 'muted'}
          weight={place ? 'medium' : 'regular'}
          numberOfLines={1}
          style={layoutStyles.fill}
        >
          {place || prompt}
        </Text>
      </Touchable>
      <View>
        <IconButton
          label={filterCount > 0 ? t('activeFilters', { count: filterCount }) : t('filters')}
          href="/filters"
          disabled={!isOnline}
          icon={SlidersHorizontalIcon}
          variant={isFloating ? 'floating' : 'outlined'}
        />
        {filterCount > 0 && <Badge label={String(filterCount)} tone="brand" style={styles.count} />}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  count: {
    position: 'absolute',
    top: -6,
    right: -6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: colors.canvas,
  },
}));
