import type { SavedSearch } from '@aste/domain/api/saved-searches';
import { createSearchParams, formatSearchQuery } from '@aste/domain/search-url';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PentagonIcon from 'lucide-react-native/icons/pentagon';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Card } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { useErrorToast } from '../../ui/toast.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { searchSlice } from '../search/search-slice.ts';
import { useSearch } from '../search/use-search.ts';
import { EditSearchDialog } from './edit-search-dialog.tsx';
import { updateSearch } from './saved-search-thunks.ts';
import { savedSearchTexts } from './texts.ts';
import { useSearchSummary } from './use-search-summary.ts';

export function SavedSearchCard({ search }: { search: SavedSearch }): ReactNode {
  const { t } = useTexts(savedSearchTexts);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { sort } = useSearch();
  const { hasLargeText } = useBreakpoints();
  const isOnline = useIsOnline();
  const summary = joinFacts(useSearchSummary(search));
  const [isEditing, setIsEditing] = useState(false);
  const [pendingAlertsOn, setPendingAlertsOn] = useState<boolean>();
  const { name, filters, polygon } = search;

  async function switchAlerts(alerts_on: boolean) {
    if (pendingAlertsOn !== undefined) return;
    setPendingAlertsOn(alerts_on);
    const { error } = await dispatch(updateSearch(search, { alerts_on }));
    showError(error);
    setPendingAlertsOn(undefined);
  }

  const description = (
    <>
      {!hasLargeText && (
        <View style={styles.icon}>
          <Icon source={polygon ? PentagonIcon : SearchIcon} color="brand" />
        </View>
      )}
      <View style={layoutStyles.fill}>
        <Text weight="semibold">{name}</Text>
        <Text variant="label" weight="regular" color="muted">
          {summary}
        </Text>
      </View>
    </>
  );

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.top}>
        {isOnline ? (
          <Touchable
            label={t('run', { name })}
            isNamedByContent
            accessibilityHint={summary}
            href={`/${formatSearchQuery(createSearchParams({ search: { filters, polygon }, sort }))}`}
            onPress={() => dispatch(searchSlice.actions.setSearch({ filters, polygon }))}
            style={styles.link}
          >
            {description}
          </Touchable>
        ) : (
          <View accessible style={styles.link}>
            {description}
          </View>
        )}
        <IconButton
          label={t('edit', { name })}
          icon={PencilIcon}
          variant="disc"
          color="muted"
          disabled={!isOnline}
          onPress={() => setIsEditing(true)}
          style={styles.editButton}
        />
      </View>
      <View style={styles.alerts}>
        <SwitchRow
          label={t('alerts')}
          isOn={pendingAlertsOn ?? search.alerts_on}
          disabled={!isOnline}
          onChange={(isOn) => void switchAlerts(isOn)}
        />
      </View>
      {isEditing && <EditSearchDialog search={search} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  top: { flexDirection: 'row' },
  link: { flex: 1, flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg, paddingRight: 0, borderRadius: RADIUS.card },
  icon: { alignSelf: 'flex-start', padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.brandTint },
  editButton: { marginTop: SPACE.md, marginRight: SPACE.xs },
  alerts: { marginHorizontal: SPACE.lg, paddingVertical: 2, borderTopWidth: 1, borderColor: colors.hairline },
}));
