import { FIELD_LABELS } from '@aste/domain/import-labels';
import { findTownByCode } from '@aste/domain/places/place-list';
import { searchPlaces } from '@aste/domain/places/search-places';
import { Autocomplete, TextField } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useI18n } from '../i18n/use-i18n.ts';

export function TownInput(): ReactNode {
  const { translate, language } = useI18n();
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController<{ lot: { town_code: string | null } }, 'lot.town_code'>({ name: 'lot.town_code' });
  const [query, setQuery] = useState('');
  const towns = searchPlaces(query).flatMap(({ place }) => (place.level === 'city' ? [place] : []));

  return (
    <Autocomplete
      autoHighlight
      forcePopupIcon={false}
      options={towns}
      filterOptions={(options) => options}
      getOptionLabel={(town) => `${town.name} (${town.province})`}
      value={findTownByCode(value ?? '') ?? null}
      onChange={(_event, town) => onChange(town?.code ?? null)}
      onInputChange={(_event, text) => setQuery(text)}
      noOptionsText={translate('lots.typeTown')}
      clearText={translate('common.remove')}
      renderInput={(params) => (
        <TextField
          {...params}
          size="small"
          required
          inputRef={ref}
          label={FIELD_LABELS.city[language]}
          error={error !== undefined}
          helperText={error?.message}
        />
      )}
    />
  );
}
