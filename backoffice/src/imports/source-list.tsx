import { updateSource, type StaffSource } from '@aste/domain/api/staff/sources';
import type { Language } from '@aste/domain/language';
import type { ReactNode } from 'react';
import { BooleanInput, CheckboxGroupInput, DataTable, ListBase } from 'react-admin';
import { callApi } from '../api/call-api.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { DialogButton } from '../ui/dialog-button.tsx';
import { Hint } from '../ui/hint.tsx';
import { ChoiceInput } from '../ui/inputs.tsx';
import { Excerpt, ListTable } from '../ui/list.tsx';
import { Page } from '../ui/page.tsx';
import { ENCODING_LABELS, listEncodings } from './encodings.ts';

const Column = DataTable.Col<StaffSource>;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function formatWeekday(weekday: number, language: Language): string {
  // 1 January 2024 is a Monday.
  return new Date(2024, 0, weekday).toLocaleDateString(language, { weekday: 'short' });
}

function SourceEditButton({
  source: { id, name, location, column_mapping, encoding, is_complete, weekdays },
}: {
  source: StaffSource;
}): ReactNode {
  const { translate, language } = useI18n();
  const savedHeaders = Object.keys(column_mapping);
  return (
    <DialogButton
      button={{ size: 'small' }}
      label={translate('common.edit')}
      description={name}
      submitLabel={translate('common.save')}
      defaultValues={{ encoding, is_complete, weekdays, keepsMapping: true }}
      save={({ keepsMapping, ...settings }) =>
        callApi(updateSource, {
          params: { id },
          body: { ...settings, column_mapping: keepsMapping ? column_mapping : {} },
        })
      }
    >
      {location && (
        <>
          <CheckboxGroupInput
            source="weekdays"
            label="sources.weekdays"
            helperText="sources.weekdaysHint"
            translateChoice={false}
            choices={WEEKDAYS.map((weekday) => ({ id: weekday, name: formatWeekday(weekday, language) }))}
          />
          <BooleanInput source="is_complete" label="imports.complete" helperText="imports.completeHint" />
        </>
      )}
      <ChoiceInput
        source="encoding"
        label={translate('imports.encoding')}
        labels={ENCODING_LABELS}
        values={listEncodings(encoding)}
        isRequired
      />
      {savedHeaders.length > 0 && (
        <BooleanInput source="keepsMapping" label="sources.keepMapping" helperText={<>{savedHeaders.join(', ')}</>} />
      )}
    </DialogButton>
  );
}

export function SourceList(): ReactNode {
  const { translate, formatDate, language } = useI18n();

  function describeSchedule({ location, weekdays }: StaffSource): string {
    if (!location) return translate('sources.manual');
    const days = WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
      formatWeekday(weekday, language),
    );
    if (days.length === 0) return translate('sources.paused');
    return translate('sources.time', {
      days: days.length === WEEKDAYS.length ? translate('sources.daily') : days.join(', '),
    });
  }

  return (
    <ListBase perPage={25}>
      <Page title={translate('sources.title')} subtitle={translate('sources.subtitle')}>
        <ListTable emptyText={translate('imports.empty')}>
          <Column
            label="imports.source"
            render={(source) => (
              <>
                <b>{source.name}</b>
                <Hint>
                  <Excerpt>{source.location}</Excerpt>
                </Hint>
              </>
            )}
          />
          <Column label="sources.schedule" render={describeSchedule} />
          <Column
            label="home.lastImport"
            render={(source) => (source.last_imported_at ? formatDate(source.last_imported_at) : '—')}
          />
          <Column label="common.actions" align="right" render={(source) => <SourceEditButton source={source} />} />
        </ListTable>
      </Page>
    </ListBase>
  );
}
