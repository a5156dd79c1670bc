import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import type { QueryError } from '../api/api-error.ts';
import { useDateFormatter } from '../clock/use-date-formatter.ts';
import { useTexts } from '../i18n/texts.ts';
import { Card } from '../ui/card.tsx';
import { layoutStyles } from '../ui/layout.ts';
import { LoadingRegion } from '../ui/loading-region.tsx';
import { ErrorOutcome, Outcome } from '../ui/outcome.tsx';
import { RetryRow } from '../ui/retry-row.tsx';
import { SkeletonLines } from '../ui/skeleton-lines.tsx';
import { Text } from '../ui/text.tsx';
import { SPACE, TOUCH_TARGET } from '../ui/theme.ts';
import type { ListName } from './cache.ts';
import { selectLists } from './offline-slice.ts';
import { offlineTexts } from './texts.ts';
import { useIsOnline } from './use-is-online.ts';

interface SyncedListProps<Item> {
  query: { isError: boolean; error?: QueryError; refetch: () => PromiseLike<unknown> };
  listName: ListName;
  items: Item[];
  title: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  notices?: ReactNode;
  footer?: ReactElement;
  emptyState: ComponentProps<typeof Outcome>;
  renderItem: (item: Item) => ReactElement;
}

/** A list of the user's that shows its copy on the device, and reloads when its screen opens or is pulled down. */
export function SyncedList<Item extends { id: string }>({
  query,
  listName,
  items,
  ...props
}: SyncedListProps<Item>): ReactNode {
  const { t } = useTexts(offlineTexts);
  const formatDate = useDateFormatter();
  const isOnline = useIsOnline();
  const syncedAt = useSelector(selectLists)[listName]?.synced_at;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { refetch } = query;
  const reload = useCallback(() => void refetch(), [refetch]);
  useFocusEffect(reload);
  const error = query.isError ? query.error : undefined;

  async function reloadOnPull() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  function renderPlaceholder() {
    if (syncedAt) return <Outcome {...props.emptyState} />;
    if (error) return <ErrorOutcome error={error} onRetry={reload} />;
    return (
      <LoadingRegion>
        <Card style={styles.skeleton}>
          <SkeletonLines widths={['35%', '80%', '60%']} />
        </Card>
      </LoadingRegion>
    );
  }

  const header = (
    <View style={styles.header}>
      {props.notices}
      {error && isOnline && (syncedAt || items.length > 0) && <RetryRow error={error} onRetry={reload} />}
      {items.length > 0 && (
        <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween, styles.titleRow]}>
          <View style={styles.title}>
            <Text role="heading" aria-level={2} variant="label" weight="semibold">
              {props.title}
            </Text>
            {syncedAt && (error || !isOnline) && (
              <Text variant="caption" color="muted">
                {t('savedCopy', { date: formatDate(syncedAt, true) })}
              </Text>
            )}
          </View>
          {props.accessory}
        </View>
      )}
    </View>
  );

  return (
    <FlatList
      data={items}
      renderItem={({ item }) => props.renderItem(item)}
      refreshing={isRefreshing}
      onRefresh={() => void reloadOnPull()}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={items.length > 0 ? props.footer : undefined}
      contentContainerStyle={[layoutStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
  header: { gap: SPACE.md },
  titleRow: { marginVertical: -SPACE.md },
  title: { flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: SPACE.md },
  skeleton: { padding: SPACE.lg },
});
