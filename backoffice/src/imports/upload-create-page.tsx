import { downloadTemplate } from '@aste/domain/api/staff/import-runs';
import { listSources } from '@aste/domain/api/staff/sources';
import { MAX_UPLOAD_MB, uploadFile, type Upload } from '@aste/domain/api/staff/uploads';
import { Autocomplete, Button, TextField } from '@mui/material';
import { Download } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useNavigate } from 'react-router-dom';
import { buildUrl, callApi } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { LocalizedError, useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { DropZone } from '../ui/drop-zone.tsx';
import { Columns, Page } from '../ui/page.tsx';
import { Section } from '../ui/section.tsx';

function SourceInput(): ReactNode {
  const { translate } = useI18n();
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController<{ source_name: string }>({ name: 'source_name' });
  const { data: sources } = useApiQuery(listSources, { querystring: { per_page: 100 } });
  return (
    <Autocomplete
      freeSolo
      openOnFocus
      disableClearable
      options={sources?.items.map((source) => source.name) ?? []}
      inputValue={value}
      onInputChange={(_event, name) => onChange(name)}
      renderInput={(params) => (
        <TextField
          {...params}
          size="small"
          inputRef={ref}
          label={translate('imports.source')}
          error={error !== undefined}
          helperText={error?.message ?? translate('upload.sourceHint')}
        />
      )}
    />
  );
}

export function UploadCreatePage(): ReactNode {
  const { translate, language } = useI18n();
  const navigate = useNavigate();
  const [file, setFile] = useState<File>();

  async function sendFile({ source_name }: { source_name: string }): Promise<Upload> {
    if (!file) throw new LocalizedError(translate('upload.noFile'));
    if (file.size > MAX_UPLOAD_MB * 1e6) throw new LocalizedError(translate('error.body_too_large'));
    return callApi(uploadFile, {
      querystring: { source_name, file_name: file.name },
      body: new Uint8Array(await file.arrayBuffer()),
    });
  }

  const templateSection = (
    <Section title={translate('upload.template')} hint={translate('upload.templateHint')}>
      <Button
        variant="outlined"
        startIcon={<Download />}
        download
        href={buildUrl(downloadTemplate, { querystring: { language } })}
      >
        {translate('upload.downloadTemplate')}
      </Button>
    </Section>
  );

  return (
    <Page title={translate('upload.title')} subtitle={translate('upload.subtitle')}>
      <Columns side={templateSection}>
        <Section title={translate('imports.file')}>
          <ApiForm
            defaultValues={{ source_name: '' }}
            save={sendFile}
            onSaved={({ id }) => void navigate(`/uploads/${id}`)}
            submitLabel={translate('upload.continue')}
          >
            <DropZone
              accept=".xlsx,.csv,.tsv,.txt,.json,.jsonl,.ndjson"
              label={file?.name ?? translate('upload.drop')}
              hint={translate(file ? 'upload.replace' : 'upload.formats', { limit: MAX_UPLOAD_MB })}
              onFiles={(files) => setFile(files[0])}
            />
            <SourceInput />
          </ApiForm>
        </Section>
      </Columns>
    </Page>
  );
}
