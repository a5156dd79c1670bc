import { MAX_FILTER_LIST_LENGTH, type PlaceFilter } from '@aste/domain/search';
import PentagonIcon from 'lucide-react-native/icons/pentagon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Chip } from '../../ui/chip.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { formatPlace } from '../search/active-filters.ts';
import { searchTexts } from '../search/texts.ts';
import { toggleValue, type FilterSectionProps } from './filter-draft.ts';
import { PlaceField } from './place-field.tsx';
import { RadiusChips } from './radius-chips.tsx';
import { filterTexts } from './texts.ts';

interface LocationSectionProps extends FilterSectionProps {
  shouldFocus: boolean;
  canDraw: boolean;
  onDraw: () => void;
}

export function LocationSection({ shouldFocus, canDraw, onDraw, ...sectionProps }: LocationSectionProps): ReactNode {
  const { t } = useTexts(filterTexts);
  const searchTranslator = useTexts(searchTexts);
  const { draft, onChange } = sectionProps;
  const { near, polygon } = draft;
  const places = draft.places ?? [];

  function addPlace(place: PlaceFilter) {
    const isSelected = [...places, near].some((selected) => selected?.code === place.code);
    if (!isSelected) onChange({ places: [...places, place] });
  }

  return (
    <Section isCompact title={t('where')}>
      {places.length < MAX_FILTER_LIST_LENGTH && <PlaceField shouldFocus={shouldFocus} onSelect={addPlace} />}
      <View style={layoutStyles.chipRow}>
        {places.map((place) => (
          <Chip
            key={place.code ?? place.name}
            label={formatPlace(place, searchTranslator)}
            isRemovable
            onPress={() => onChange({ places: toggleValue(places, place) })}
          />
        ))}
        {near && (
          <Chip
            label={searchTranslator.t('near', { name: near.name, radius: near.radius_km })}
            isRemovable
            onPress={() => onChange({ near: null })}
          />
        )}
        {polygon ? (
          <Chip
            label={searchTranslator.t('drawnArea')}
            icon={PentagonIcon}
            isRemovable
            onPress={() => onChange({ polygon: null })}
          />
        ) : (
          <Chip label={t('drawArea')} icon={PentagonIcon} disabled={!canDraw} onPress={onDraw} />
        )}
      </View>
      <RadiusChips {...sectionProps} />
    </Section>
  );
}
