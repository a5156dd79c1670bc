import SearchIcon from 'lucide-react-native/icons/search';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { offlineTexts } from '../../offline/texts.ts';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { Badge } from '../../ui/badge.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, FLOATING_SHADOW, SPACE, TOUCH_TARGET } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { countFilters, listLocationLabels } from './active-filters.ts';
import { searchTexts } from './texts.ts';
import { useSearch } from './use-search.ts';

interface SearchBarProps {
  /** Styles the controls for use over the map. */
  isFloating?: boolean;
}

function LocationPill({ isFloating }: SearchBarProps) {
  const translator = useTexts(searchTexts);
  const { t } = translator;
  const offline = useTexts(offlineTexts);
  const styles = useStyles();
  const { isDesktop, hasLargeText } = useBreakpoints();
  const { search, setSearch } = useSearch();
  const isOnline = useIsOnline();
  const place = isOnline ? listLocationLabels(search, translator).join(', ') : '';
  const prompt = isOnline ? t('placePrompt') : offline.t('search');
  const canClear = isDesktop && place !== '';

  function clearLocation() {
    setSearch({ filters: { ...search.filters, places: null, near: null }, polygon: null });
  }

  return (
    <View style={styles.location}>
      <Touchable
        label={place ? t('changePlace', { place }) : prompt}
        disabled={!isOnline}
        href="/filters?focus=place"
        style={[styles.pill, isFloating ? FLOATING_SHADOW : styles.outlined, canClear && styles.clearablePill]}
      >
        {!hasLargeText && <Icon source={SearchIcon} />}
        <Text
          variant={hasLargeText || !isOnline ? 'label' : 'body'}
          color={place || !isOnline ? 'ink' : 'muted'}
          weight={place ? 'medium' : 'regular'}
          numberOfLines={hasLargeText || !isOnline ? 3 : 1}
          style={layoutStyles.fill}
        >
          {place || prompt}
        </Text>
      </Touchable>
      {canClear && (
        <IconButton
          label={t('clearPlace')}
          icon={XIcon}
          variant="disc"
          color="muted"
          onPress={clearLocation}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

function FiltersButton({ isFloating }: SearchBarProps) {
  const translator = useTexts(searchTexts);
  const { t } = translator;
  const styles = useStyles();
  const { isDesktop, hasLargeText } = useBreakpoints();
  const { search } = useSearch();
  const isOnline = useIsOnline();
  const count = isOnline ? countFilters(search, translator) : 0;
  const action = {
    label: count > 0 ? t('activeFilters', { count }) : t('filters'),
    href: '/filters',
    disabled: !isOnline,
  };

  // A large count would cover the icon from its corner, so it goes beside it.
  if (isDesktop || (hasLargeText && count > 0)) {
    return (
      <Touchable {...action} style={[styles.pill, isFloating ? FLOATING_SHADOW : styles.outlined, layoutStyles.row]}>
        <Icon source={SlidersHorizontalIcon} size={18} />
        {isDesktop && (
          <Text variant="label" weight="semibold">
            {t('filters')}
          </Text>
        )}
        {count > 0 && <Badge label={String(count)} tone="brand" style={styles.count} />}
      </Touchable>
    );
  }
  return (
    <View>
      <IconButton {...action} icon={SlidersHorizontalIcon} variant={isFloating ? 'floating' : 'outlined'} />
      {count > 0 && <Badge label={String(count)} tone="brand" style={[styles.count, styles.cornerCount]} />}
    </View>
  );
}

export function SearchBar(props: SearchBarProps): ReactNode {
  return (
    <View style={layoutStyles.row}>
      <LocationPill {...props} />
      <FiltersButton {...props} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  location: { flex: 1, justifyContent: 'center' },
  pill: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  clearablePill: { paddingRight: TOUCH_TARGET },
  clearButton: { position: 'absolute', right: 0 },
  count: { paddingHorizontal: 6, paddingVertical: 2 },
  cornerCount: {
    position: 'absolute',
    top: -6,
    right: -6,
    borderWidth: 2,
    borderColor: colors.canvas,
  },
}));
