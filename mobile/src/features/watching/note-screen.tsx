import { MAX_NOTE_LENGTH } from '@aste/domain/api/favourites';
import { formatEuro } from '@aste/domain/numbers';
import type { Property } from '@aste/domain/property';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { FormField } from '../../forms/form-field.tsx';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { formTexts } from '../../forms/texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { OfflineHint } from '../../offline/offline-hint.tsx';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { Outcome } from '../../ui/outcome.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { PageSkeleton } from '../../ui/page-skeleton.tsx';
import { useAreFavouritesLoading } from '../favourites/use-are-favourites-loading.ts';
import { useFavourite, useSetFavourite } from '../favourites/use-favourites.ts';
import { formatLotSubtitle, LotPage } from '../lot/lot-page.tsx';
import { watchingTexts } from './texts.ts';
import { useNoteForm } from './use-note-form.ts';

export function NoteScreen(): ReactNode {
  const { t } = useTexts(watchingTexts);
  return <LotPage title={t('title')} Content={NoteContent} />;
}

function NotFavourite({ lot }: { lot: Property }) {
  const { t } = useTexts(watchingTexts);
  const setFavourite = useSetFavourite();
  const isOnline = useIsOnline();
  if (useAreFavouritesLoading()) return <PageSkeleton title={t('title')} subtitle={formatLotSubtitle(lot)} />;

  const action = { label: t('addFavourite'), disabled: !isOnline, onPress: () => setFavourite(lot, true) };
  return (
    <PageScreen title={t('title')} subtitle={formatLotSubtitle(lot)}>
      <OfflineHint />
      <Outcome icon={HeartIcon} title={t('notFavourite')} message={t('notFavouriteHint')} action={action} />
    </PageScreen>
  );
}

function NoteContent({ lot }: { lot: Property }) {
  const { t, language } = useTexts(watchingTexts);
  const formTranslator = useTexts(formTexts);
  const favourite = useFavourite(lot.id);
  const { form, hasEdits, discardDialog } = useNoteForm(lot.id);
  // Typed text outlasts an expired session, and a removal of the favourite on another device.
  if (!favourite && !hasEdits) return <NotFavourite lot={lot} />;

  return (
    <PageScreen
      title={t('title')}
      subtitle={formatLotSubtitle(lot)}
      footer={<SubmitButton form={form} label={t('save')} />}
    >
      <FormField
        form={form}
        name="note"
        label={t('note')}
        placeholder={t('notePlaceholder')}
        multiline
        errorTexts={{
          default: formTranslator.t('invalidCharacter'),
          too_big: formTranslator.t('maxLength', { length: MAX_NOTE_LENGTH }),
        }}
      />
      <FormField
        form={form}
        name="target_price_eur"
        label={t('targetField')}
        hint={t('targetHint', { amount: formatEuro(lot.starting_price_eur, language) })}
        inputMode="decimal"
        isLast
        errorTexts={{ default: t('targetInvalid') }}
      />
      {discardDialog}
    </PageScreen>
  );
}
