import { noteSchema, priceSchema } from '@aste/domain/api/favourites';
import { formatNumber, parseAmount } from '@aste/domain/numbers';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useApiForm, type ApiForm } from '../../forms/use-api-form.ts';
import { useDiscardGuard } from '../../forms/use-discard-guard.tsx';
import { useTexts } from '../../i18n/texts.ts';
import { useGoBack } from '../../navigation/use-go-back.ts';
import { useAccount } from '../../session/use-account.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { useToast } from '../../ui/toast.tsx';
import { useFavourite } from '../favourites/use-favourites.ts';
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

interface NoteForm {
  form: ApiForm<z.input<typeof formSchema>, z.output<typeof formSchema>>;
  hasEdits: boolean;
  discardDialog: ReactNode;
}

export function useNoteForm(lotId: string): NoteForm {
  const { t, language } = useTexts(watchingTexts);
  const dispatch = useAppDispatch();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const account = useAccount();
  const { note, target_price_eur: target } = useFavourite(lotId) ?? {};
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { note: note ?? '', target_price_eur: target ? formatNumber(target, language) : '' },
    // The screen opens from the copy on the device, and a sync may then bring a newer note.
    followsDefaults: true,
    async onSubmit(values) {
      if (!account) return void router.navigate('/sign-in');
      // An untouched field stays out, because another device may have changed it.
      const changes = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyNames.includes(name)));
      const { error } = await dispatch(sendDetails(lotId, changes));
      if (error) return error;
      showToast(t('saved'));
      leaveScreen(goBack);
    },
  });
  const dirtyNames: string[] = Object.keys(form.formState.dirtyFields);
  const hasEdits = dirtyNames.length > 0;
  const { discardDialog, leaveScreen } = useDiscardGuard(hasEdits, t('discard'));
  return { form, hasEdits, discardDialog };
}
