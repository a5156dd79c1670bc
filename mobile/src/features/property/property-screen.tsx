import { useLocalSearchParams, useRouter } from 'expo-router';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { getErrorStatus } from '../../api/api-error.ts';
import { useTexts } from '../../i18n/texts.ts';
import { OfflineOutcome } from '../../offline/offline-outcome.tsx';
import { SavedCopyNotice } from '../../offline/saved-copy-notice.tsx';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { LoadingRegion } from '../../ui/loading-region.tsx';
import { ErrorOutcome, Outcome } from '../../ui/outcome.tsx';
import { SkeletonLines } from '../../ui/skeleton-lines.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { openedLotSlice } from '../lot/opened-lot-slice.ts';
import { usePropertyQuery } from './property-api.ts';
import { PropertyDetails } from './property-details.tsx';
import { PropertyHeader } from './property-header.tsx';
import { PropertySheet } from './property-sheet.tsx';
import { propertyTexts } from './texts.ts';

export function PropertyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <PropertyContent key={id} id={id} />
    </View>
  );
}

function PropertyContent({ id }: { id: string }) {
  const { t } = useTexts(propertyTexts);
  const styles = useStyles();
  const router = useRouter();
  const query = usePropertyQuery(id, { refetchOnFocus: true });
  const isOnline = useIsOnline();
  const openedLot = useSelector(openedLotSlice.selectors.selectOpenedLot);

  const lot = query.currentData ?? (openedLot?.id === id ? openedLot : undefined);
  const error = query.isError ? query.error : undefined;
  const syncedAt = query.currentData?.synced_at;
  const retry = () => void query.refetch();
  // The API answers 400 to an id that is not a UUID, as in a truncated link.
  const isNotFound = getErrorStatus(error) === 404 || getErrorStatus(error) === 400;

  if (lot && !isNotFound) {
    return (
      <PropertySheet
        lot={lot}
        notice={syncedAt && <SavedCopyNotice syncedAt={syncedAt} onRetry={retry} />}
        details={<PropertyDetails lot={lot} property={query.currentData} error={error} onRetry={retry} />}
      />
    );
  }
  return (
    <>
      <PropertyHeader />
      <ScrollView>
        {isNotFound && (
          <Outcome
            icon={SearchXIcon}
            title={t('notFound')}
            message={t('notFoundHint')}
            action={{ label: t('browse'), onPress: () => router.dismissTo('/') }}
          />
        )}
        {error &&
          !isNotFound &&
          (isOnline ? <ErrorOutcome error={error} onRetry={retry} /> : <OfflineOutcome feature="sheet" />)}
        {!error && (
          <LoadingRegion style={[layoutStyles.page, styles.skeleton]}>
            <View style={styles.skeletonPhoto} />
            <SkeletonLines widths={['70%', '50%', '35%', '90%']} />
          </LoadingRegion>
        )}
      </ScrollView>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  skeleton: { gap: SPACE.lg, padding: SPACE.lg },
  skeletonPhoto: { height: 220, borderRadius: RADIUS.card, backgroundColor: colors.sunken },
}));
