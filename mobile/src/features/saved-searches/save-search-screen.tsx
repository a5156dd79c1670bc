import { MAX_SEARCH_NAME_LENGTH } from '@aste/domain/api/saved-searches';
import { uuid } from 'expo';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { useGoBack } from '../../navigation/use-go-back.ts';
import { useAccount } from '../../session/use-account.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Badge } from '../../ui/badge.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { ModalScreen } from '../../ui/modal-screen.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { SPACE } from '../../ui/theme.ts';
import { useToast } from '../../ui/toast.tsx';
import { useSearch } from '../search/use-search.ts';
import { createSearch } from './saved-search-thunks.ts';
import { SearchNameForm } from './search-name-form.tsx';
import { savedSearchTexts } from './texts.ts';
import { useSearchSummary } from './use-search-summary.ts';

/** Joins as many of the first `labels` as fit in a name. */
function suggestName(labels: string[]): string {
  return joinFacts(labels.filter((_, index) => joinFacts(labels.slice(0, index + 1)).length <= MAX_SEARCH_NAME_LENGTH));
}

/** Saves the current search, then returns to its results. */
export function SaveSearchScreen(): ReactNode {
  const { t } = useTexts(savedSearchTexts);
  const dispatch = useAppDispatch();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const account = useAccount();
  const { search } = useSearch();
  const labels = useSearchSummary(search);
  const [id] = useState(() => uuid.v4());
  const [name, setName] = useState(suggestName(labels));
  const [areAlertsOn, setAreAlertsOn] = useState(true);

  async function submitSearch(values: { name: string }) {
    // On wide screens the form is unmounted while the sign-in screen covers it.
    setName(values.name);
    if (!account) return void router.navigate('/sign-in');
    const { error } = await dispatch(createSearch({ id, ...values, ...search, alerts_on: areAlertsOn }));
    if (error) return error;
    showToast(t('saved'));
    router.dismissAll();
  }

  return (
    <ModalScreen title={t('saveSearch')} onClose={goBack}>
      <ScrollView contentContainerStyle={layoutStyles.form} keyboardShouldPersistTaps="handled">
        <View style={[layoutStyles.wrappingRow, styles.summary]}>
          {labels.map((label, index) => (
            <Badge key={index} label={label} tone="tint" isLarge style={layoutStyles.shrink} />
          ))}
        </View>
        <SearchNameForm name={name} submitLabel={t('save')} onSubmit={submitSearch}>
          <SwitchRow
            label={t('alerts')}
            hint={t(account?.email_verified_at === null ? 'alertsPending' : 'alertsHint')}
            isOn={areAlertsOn}
            onChange={setAreAlertsOn}
          />
        </SearchNameForm>
      </ScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ summary: { rowGap: SPACE.sm } });
