import { MAX_FILTER_LIST_LENGTH } from '@aste/domain/search';
import { normalizeText } from '@aste/domain/text';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Chip } from '../../ui/chip.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { RetryRow } from '../../ui/retry-row.tsx';
import { Section } from '../../ui/section.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { toggleValue, type FilterSectionProps } from './filter-draft.ts';
import { MAX_SUGGESTIONS, useCourtsQuery } from './filters-api.ts';
import { SuggestionList } from './suggestion-list.tsx';
import { filterTexts } from './texts.ts';

/** Drops the prefix that all courts share. The leading space makes `includes` match at the start of a word. */
function getSearchKey(text: string): string {
  return ` ${normalizeText(text).replace(/^tribunale( di\b)? ?/, '')}`;
}

export function CourtSection({ draft, onChange }: FilterSectionProps): ReactNode {
  const { t } = useTexts(filterTexts);
  const { data, error, refetch } = useCourtsQuery();
  const [text, setText] = useState('');
  const selectedCourts = draft.courts ?? [];

  function toggleCourt(court: string) {
    setText('');
    onChange({ courts: toggleValue(selectedCourts, court) });
  }

  const suggestions = data?.items
    .filter((court) => !selectedCourts.includes(court) && getSearchKey(court).includes(getSearchKey(text)))
    .slice(0, MAX_SUGGESTIONS)
    .map((court) => ({ title: court, onSelect: () => toggleCourt(court) }));

  return (
    <Section isCompact title={t('court')}>
      {selectedCourts.length < MAX_FILTER_LIST_LENGTH && (
        <TextField
          label={t('courtField')}
          placeholder={t('courtField')}
          icon={SearchIcon}
          autoCorrect={false}
          autoComplete="off"
          value={text}
          onChangeText={setText}
        />
      )}
      {error && <RetryRow error={error} onRetry={() => void refetch()} />}
      {text.trim() !== '' && suggestions && <SuggestionList icon={LandmarkIcon} suggestions={suggestions} />}
      {selectedCourts.length > 0 && (
        <View style={layoutStyles.chipRow}>
          {selectedCourts.map((court) => (
            <Chip key={court} label={court} isRemovable onPress={() => toggleCourt(court)} />
          ))}
        </View>
      )}
    </Section>
  );
}
