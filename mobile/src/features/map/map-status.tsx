import { skipToken } from '@reduxjs/toolkit/query/react';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { getErrorTextKey } from '../../api/api-error.ts';
import { commonTexts } from '../../i18n/common-texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useResultCountQuery } from '../search/search-api.ts';
import { EMPTY_SEARCH } from '../search/search-slice.ts';
import { searchTexts } from '../search/texts.ts';
import { useSearch } from '../search/use-search.ts';
import { MapNotice } from './map-notice.tsx';
import { mapTexts } from './texts.ts';
import type { VisibleLotsQuery } from './use-visible-lots.ts';

/** Says how many lots are in view, or why there are none. */
export function MapStatus({ query, onShowAll }: { query: VisibleLotsQuery; onShowAll: () => void }): ReactNode {
  const { t } = useTexts(mapTexts);
  const { t: tCommon } = useTexts(commonTexts);
  const { t: tSearch } = useTexts(searchTexts);
  const { search, setSearch } = useSearch();
  const { lots, error, isFetching, retry } = query;
  const { currentData: matchCount } = useResultCountQuery(lots?.total === 0 ? search : skipToken);

  if (error) {
    const action = { label: tCommon('retry'), onPress: retry };
    return <MapNotice tone="error" icon={CircleAlertIcon} message={tCommon(getErrorTextKey(error))} action={action} />;
  }
  if (!lots) return <MapNotice icon={MapPinIcon} message={t('searching')} isBusy />;
  if (matchCount === 0) {
    const action = { label: tSearch('reset'), onPress: () => setSearch(EMPTY_SEARCH) };
    return <MapNotice tone="prompt" icon={SearchXIcon} message={tSearch('noResults')} action={action} />;
  }
  if (lots.total === 0) {
    const action = { label: t('showAll'), onPress: onShowAll };
    return <MapNotice tone="prompt" icon={SearchXIcon} message={t('emptyView')} isBusy={isFetching} action={action} />;
  }
  return (
    <MapNotice
      icon={lots.isTruncated ? ZoomInIcon : MapPinIcon}
      message={tCommon('auctionCount', { count: lots.total })}
      detail={lots.isTruncated ? t('zoomInToSeeAll') : undefined}
      isBusy={isFetching}
    />
  );
}
