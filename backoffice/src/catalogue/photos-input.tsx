import type { NewLot } from '@aste/domain/api/staff/lot-input';
import { MAX_PHOTO_MB, uploadPhoto } from '@aste/domain/api/staff/lots';
import { Box, Card, IconButton, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { ArrowLeft, ArrowRight, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { callApi } from '../api/call-api.ts';
import { LocalizedError, useI18n } from '../i18n/use-i18n.ts';
import { INPUT_MUTATION_KEY } from '../ui/api-form.tsx';
import { DropZone } from '../ui/drop-zone.tsx';
import { Notice } from '../ui/notice.tsx';
import { LoadingBar } from '../ui/query-state.tsx';
import { Section } from '../ui/section.tsx';
import { getThumbnailUrl } from './lot-summary.tsx';

export function PhotosInput(): ReactNode {
  const { translate, explainError } = useI18n();
  const { getValues } = useFormContext<NewLot>();
  const {
    field: { value: urls, onChange },
    fieldState,
  } = useController<NewLot, 'lot.photos'>({ name: 'lot.photos' });

  async function addPhoto(file: File): Promise<void> {
    if (file.size > MAX_PHOTO_MB * 1e6) throw new LocalizedError(translate('error.body_too_large'));
    const { url } = await callApi(uploadPhoto, { body: new Uint8Array(await file.arrayBuffer()) });
    onChange([...new Set([...getValues('lot.photos'), url])]);
  }

  const upload = useMutation({
    mutationKey: INPUT_MUTATION_KEY,
    async mutationFn(files: File[]) {
      const failures: string[] = [];
      for (const file of files)
        await addPhoto(file).catch((error) => failures.push(`${file.name}: ${explainError(error)}`));
      if (failures.length > 0) throw new LocalizedError(failures.join('\n'));
    },
  });
  const error = upload.error ?? fieldState.error;

  function renderPhoto(url: string, index: number): ReactNode {
    const number = index + 1;
    const otherUrls = urls.toSpliced(index, 1);
    return (
      <Card key={url}>
        <Box
          component="img"
          src={getThumbnailUrl(url)}
          alt={translate('photos.photo', { number })}
          sx={{ display: 'block', width: '100%', aspectRatio: '3 / 2', objectFit: 'cover' }}
        />
        <Stack direction="row" p={0.5}>
          <IconButton
            aria-label={translate('photos.earlier', { number })}
            disabled={index === 0}
            onClick={() => onChange(otherUrls.toSpliced(index - 1, 0, url))}
          >
            <ArrowLeft />
          </IconButton>
          <IconButton
            aria-label={translate('photos.later', { number })}
            disabled={number === urls.length}
            onClick={() => onChange(otherUrls.toSpliced(index + 1, 0, url))}
          >
            <ArrowRight />
          </IconButton>
          <IconButton
            aria-label={translate('photos.remove', { number })}
            onClick={() => onChange(otherUrls)}
            sx={{ ml: 'auto' }}
          >
            <Trash2 />
          </IconButton>
        </Stack>
      </Card>
    );
  }

  return (
    <Section title={translate('photos.title')} hint={translate('photos.hint')}>
      {urls.length > 0 && (
        <Box sx={{ display: 'grid', gap: 1.5, gridTemplateColumns: 'repeat(auto-fill, minmax(150px, 1fr))' }}>
          {urls.map(renderPhoto)}
        </Box>
      )}
      {upload.isPending && <LoadingBar />}
      {error && <Notice tone="error">{error.message}</Notice>}
      <DropZone
        multiple
        accept="image/jpeg,image/png,image/webp,image/avif"
        label={translate('photos.drop')}
        hint={translate('photos.formats', { limit: MAX_PHOTO_MB })}
        onFiles={upload.mutate}
      />
    </Section>
  );
}
