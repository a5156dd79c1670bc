import { convertToEuros } from '@aste/domain/costs/cents';
import { useIsFocused, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { useTexts } from '../../i18n/texts.ts';
import { useAccount } from '../../session/use-account.ts';
import { useIntentHandler, useRequestSignIn } from '../../session/use-intent.ts';
import { useToast } from '../../ui/toast.tsx';
import { useSaveDetails } from '../watching/use-save-details.ts';
import { costTexts } from './texts.ts';

/** Saves the limit on the lot, which thereby becomes a favourite, and opens its plan. */
export function SaveLimitButton({ lotId, limitCents }: { lotId: string; limitCents: number }): ReactNode {
  const { t } = useTexts(costTexts);
  const router = useRouter();
  const account = useAccount();
  const requestSignIn = useRequestSignIn();
  const showToast = useToast();
  const { saveDetails, isSaving, errorText } = useSaveDetails(lotId);

  async function saveLimit() {
    if (!(await saveDetails({ offer_limit_eur: convertToEuros(limitCents) }))) return;
    showToast(t('limitSaved'));
    router.dismissTo(`/plan/${lotId}`);
  }
  useIntentHandler('saveLimit', () => void saveLimit(), useIsFocused());

  const submit = () => (account ? void saveLimit() : requestSignIn({ type: 'saveLimit' }));
  return <SubmitButton label={t('saveLimit')} form={{ submit, isSubmitting: isSaving, errorText }} />;
}
