import type { UploadResult, UploadSettings } from '@aste/domain/api/staff/uploads';
import { IMPORT_FIELDS, type ImportColumn, type ImportField } from '@aste/domain/import-fields';
import type { IssueCode } from '@aste/domain/import-issues';
import { FIELD_LABELS } from '@aste/domain/import-labels';
import { Box, Checkbox, Divider, FormControlLabel, TextField } from '@mui/material';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n.ts';
import { Hint } from '../ui/hint.tsx';
import { AutoGrid } from '../ui/section.tsx';
import { ENCODING_LABELS, listEncodings } from './encodings.ts';

const CONFIRMABLE_FAILURES: (IssueCode | undefined)[] = ['too_many_missing', 'missing_pages', 'truncated_file'];
const MULTI_COLUMN_FIELDS: (ImportField | null)[] = [null, 'photos', 'documents'];
const NATIVE_SELECT = { select: { native: true }, inputLabel: { shrink: true } };

interface UploadSettingsInputsProps {
  result: UploadResult;
  settings: UploadSettings;
  onChange: (settings: UploadSettings) => void;
}

export function UploadSettingsInputs({ result, settings, onChange }: UploadSettingsInputsProps): ReactNode {
  const { translate, language } = useI18n();
  const mapping = new Map(Object.entries(settings.column_mapping));
  const getField = ({ header, field }: ImportColumn) => (mapping.has(header) ? mapping.get(header) : field);
  const getLabel = (field: ImportField): string => FIELD_LABELS[field][language];
  const sortedFields = IMPORT_FIELDS.toSorted((first, second) => getLabel(first).localeCompare(getLabel(second)));

  /** Gives the column `header` a field, and takes that field away from any other column. */
  function assignField(header: string, fieldName: string): void {
    const field = IMPORT_FIELDS.find((name) => name === fieldName) ?? null;
    const displacedColumns = MULTI_COLUMN_FIELDS.includes(field)
      ? []
      : result.columns.filter((column) => getField(column) === field);
    const ignoredHeaders = Object.fromEntries(displacedColumns.map((column) => [column.header, null]));
    onChange({ ...settings, column_mapping: { ...settings.column_mapping, ...ignoredHeaders, [header]: field } });
  }

  return (
    <>
      {result.columns.length > 0 && (
        <>
          <AutoGrid minWidth={230}>
            {result.columns.map((column) => (
              <TextField
                key={column.header}
                select
                slotProps={NATIVE_SELECT}
                label={column.header}
                helperText={column.example && translate('common.example', { example: column.example })}
                value={getField(column) ?? ''}
                onChange={({ target }) => assignField(column.header, target.value)}
                sx={{
                  '& select': getField(column)
                    ? { color: 'primary.main', fontWeight: 600 }
                    : { color: 'text.secondary' },
                }}
              >
                <option value="">{translate('upload.ignore')}</option>
                {sortedFields.map((field) => (
                  <option key={field} value={field}>
                    {getLabel(field)}
                  </option>
                ))}
              </TextField>
            ))}
          </AutoGrid>
          <Divider />
        </>
      )}
      <TextField
        select
        slotProps={NATIVE_SELECT}
        label={translate('imports.encoding')}
        helperText={translate('upload.encodingHint')}
        value={settings.encoding}
        onChange={({ target }) => onChange({ ...settings, encoding: target.value })}
        sx={{ maxWidth: 360 }}
      >
        {listEncodings(settings.encoding).map((encoding) => (
          <option key={encoding} value={encoding}>
            {ENCODING_LABELS[encoding]?.[language] ?? encoding}
          </option>
        ))}
      </TextField>
      <Box>
        <FormControlLabel
          label={translate('imports.complete')}
          control={
            <Checkbox
              checked={settings.is_complete}
              onChange={(_event, is_complete) => onChange({ ...settings, is_complete })}
            />
          }
        />
        <Hint>{translate('imports.completeHint')}</Hint>
      </Box>
      {(settings.is_confirmed || CONFIRMABLE_FAILURES.includes(result.failure?.code)) && (
        <FormControlLabel
          label={translate('upload.intact')}
          control={
            <Checkbox
              checked={settings.is_confirmed}
              onChange={(_event, is_confirmed) => onChange({ ...settings, is_confirmed })}
            />
          }
        />
      )}
    </>
  );
}
