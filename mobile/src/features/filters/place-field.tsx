import type { PlaceFilter } from '@aste/domain/search';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { useTexts } from '../../i18n/texts.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { RetryRow } from '../../ui/retry-row.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { usePlaceSuggestionsQuery } from './filters-api.ts';
import { SuggestionList } from './suggestion-list.tsx';
import { filterTexts } from './texts.ts';

const DEBOUNCE_MS = 300;
const MAX_QUERY_LENGTH = 60;

interface PlaceFieldProps {
  shouldFocus: boolean;
  onSelect: (place: PlaceFilter) => void;
}

export function PlaceField({ shouldFocus, onSelect }: PlaceFieldProps): ReactNode {
  const { t } = useTexts(filterTexts);
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  // The first query, for the empty text, loads the place list before the user types.
  const { data, error, isFetching, refetch } = usePlaceSuggestionsQuery(debouncedText);
  const isSettled = text === debouncedText && !isFetching;

  const suggestions = (data ?? []).map(({ place: { level, name, code, province, region }, alias }) => ({
    title: province ? `${name} (${province})` : name,
    detail: joinFacts([t(level), level !== 'region' && region, alias]),
    onSelect: () => {
      setText('');
      onSelect({ level, name, code });
    },
  }));
  const isListVisible = text.trim() !== '' && !error && (isSettled || suggestions.length > 0);

  return (
    <>
      <TextField
        label={t('placeField')}
        placeholder={t('placeField')}
        icon={SearchIcon}
        autoFocus={shouldFocus}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => isSettled && suggestions[0]?.onSelect()}
      />
      {error && <RetryRow error={error} onRetry={() => void refetch()} />}
      {isListVisible && <SuggestionList icon={MapPinIcon} suggestions={suggestions} />}
    </>
  );
}
