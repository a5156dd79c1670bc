import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { api, CANCEL_WHEN_STALE, createQueryFn } from '../../api/api.ts';
import { useTexts } from '../../i18n/texts.ts';
import { OfflineOutcome } from '../../offline/offline-outcome.tsx';
import { listSheets, type CachedSheet } from '../../offline/sheet-cache.ts';
import { offlineTexts } from '../../offline/texts.ts';
import { selectUserId } from '../../session/session-slice.ts';
import { Button } from '../../ui/button.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { CompactLotCard } from '../lot/compact-lot-card.tsx';

const { useViewedSheetsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    viewedSheets: build.query<CachedSheet[], void>({
      ...CANCEL_WHEN_STALE,
      queryFn: createQueryFn(() => async (_dispatch, getState, { cache }) => ({
        data: await listSheets(cache, selectUserId(getState())),
      })),
    }),
  }),
});

/** Takes the place of the results offline, and leads to the cached sheets. */
export function ViewedLots(): ReactNode {
  const { t } = useTexts(offlineTexts);
  const { data: sheets } = useViewedSheetsQuery();
  if (!sheets) return null;
  if (sheets.length === 0) {
    return (
      <ScrollView>
        <OfflineOutcome feature="search" />
      </ScrollView>
    );
  }

  const favouritesLink = <Button label={t('openFavourites')} href="/personal?section=favourites" variant="text" />;
  return (
    <FlatList
      data={sheets}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CompactLotCard lot={item} />}
      contentContainerStyle={[layoutStyles.column, styles.content]}
      ListHeaderComponent={
        <Section title={t('viewed')} accessory={favouritesLink}>
          <Text variant="label" weight="regular" color="muted" style={styles.hint}>
            {t('savedCopyHint')}
          </Text>
        </Section>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: 0 },
  hint: { marginTop: -SPACE.xl, pointerEvents: 'none' },
});
