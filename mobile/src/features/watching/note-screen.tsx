import { MAX_NOTE_LENGTH, noteSchema, priceSchema, type Favourite } from '@aste/domain/api/favourites';
import { formatEuro, formatNumber, parseAmount } from '@aste/domain/numbers';
import type { Property } from '@aste/domain/property';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormField } from '../../forms/form-field.tsx';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { formTexts } from '../../forms/texts.ts';
import { useApiForm } from '../../forms/use-api-form.ts';
import { useDiscardGuard } from '../../forms/use-discard-guard.tsx';
import { useTexts } from '../../i18n/texts.ts';
import { useGoBack } from '../../navigation/use-go-back.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Outcome } from '../../ui/outcome.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { PageSkeleton } from '../../ui/page-skeleton.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useAreFavouritesLoading } from '../favourites/use-are-favourites-loading.ts';
import { useFavourite, useSetFavourite } from '../favourites/use-favourites.ts';
import { formatLotSubtitle, LotPage } from '../lot/lot-page.tsx';
import { watchingTexts } from './texts.ts';
import { sendDetails } from './use-save-details.ts';

const formSchema = z.object({
  note: noteSchema,
  // priceSchema rejects NaN, so text that is not an amount becomes an issue of this field.
  target_price_eur: z
    .string()
    .transform((text) => (text.trim() ? (parseAmount(text) ?? NaN) : null))
    .pipe(priceSchema.nullable()),
});

export function NoteScreen(): ReactNode {
  const { t } = useTexts(watchingTexts);
  return <LotPage title={t('title')} Content={NoteContent} />;
}

function NoteContent({ lot }: { lot: Property }) {
  const { t } = useTexts(watchingTexts);
  const favourite = useFavourite(lot.id);
  const setFavourite = useSetFavourite();
  if (useAreFavouritesLoading()) return <PageSkeleton title={t('title')} subtitle={formatLotSubtitle(lot)} />;
  if (favourite) return <NoteForm favourite={favourite} />;

  const action = { label: t('addFavourite'), onPress: () => setFavourite(lot, true) };
  return (
    <PageScreen title={t('title')} subtitle={formatLotSubtitle(lot)}>
      <Outcome icon={HeartIcon} title={t('notFavourite')} message={t('notFavouriteHint')} action={action} />
    </PageScreen>
  );
}

function NoteForm({ favourite: { property: lot, note, target_price_eur } }: { favourite: Favourite }) {
  const { t, language } = useTexts(watchingTexts);
  const messages = useTexts(formTexts);
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const showToast = useToast();
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      note: note ?? '',
      target_price_eur: target_price_eur === null ? '' : formatNumber(target_price_eur, language),
    },
    async onSubmit(values) {
      // An untouched field stays out, because another device may have changed it.
      const changes = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyNames.includes(name)));
      const error = await dispatch(sendDetails(lot.id, changes));
      if (error) return error;
      showToast(t('saved'));
      leaveScreen(goBack);
    },
  });
  const dirtyNames: string[] = Object.keys(form.formState.dirtyFields);
  const { discardDialog, leaveScreen } = useDiscardGuard(dirtyNames.length > 0, t('discard'));

  return (
    <PageScreen
      title={t('title')}
      subtitle={formatLotSubtitle(lot)}
      footer={<SubmitButton form={form} label={t('save')} />}
    >
      <FormField
        control={form.control}
        name="note"
        label={t('note')}
        placeholder={t('notePlaceholder')}
        multiline
        errorTexts={{
          default: messages.t('invalidCharacter'),
          too_big: messages.t('maxLength', { length: MAX_NOTE_LENGTH }),
        }}
      />
      <FormField
        control={form.control}
        name="target_price_eur"
        label={t('targetField')}
        hint={t('targetHint', { amount: formatEuro(lot.starting_price_eur, language) })}
        inputMode="decimal"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        errorTexts={{ default: t('targetInvalid') }}
      />
      {discardDialog}
    </PageScreen>
  );
}
