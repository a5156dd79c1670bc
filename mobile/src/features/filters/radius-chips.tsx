import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Chip } from '../../ui/chip.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import type { FilterSectionProps } from './filter-draft.ts';
import { filterTexts } from './texts.ts';

const RADII_KM = [5, 10, 25, 50];

/** Offers a radius around the latest selected town. Setting one moves that town from `places` to `near`. */
export function RadiusChips({ draft, onChange }: FilterSectionProps): ReactNode {
  const { t } = useTexts(filterTexts);
  const places = draft.places ?? [];
  const town = draft.near ?? places.findLast(({ level }) => level === 'city');
  if (!town) return null;

  const { name, code } = town;
  const otherPlaces = places.filter((place) => place !== town);

  function toggleRadius(radiusKm: number) {
    if (radiusKm === draft.near?.radius_km)
      onChange({ places: [...otherPlaces, { level: 'city', name, code }], near: null });
    else onChange({ places: otherPlaces, near: { name, code, radius_km: radiusKm } });
  }

  return (
    <>
      <Text variant="label" weight="regular" color="muted">
        {t('radius', { name })}
      </Text>
      <View style={layoutStyles.chipRow}>
        {RADII_KM.map((radiusKm) => (
          <Chip
            key={radiusKm}
            label={`${radiusKm} km`}
            isStretched
            isSelected={radiusKm === draft.near?.radius_km}
            onPress={() => toggleRadius(radiusKm)}
          />
        ))}
      </View>
    </>
  );
}
