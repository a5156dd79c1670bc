import { deleteAccount } from '@aste/domain/api/account';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { callApi } from '../../api/call-api.ts';
import { FormField } from '../../forms/form-field.tsx';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { useApiForm } from '../../forms/use-api-form.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useOpenTab } from '../../navigation/use-open-tab.ts';
import { clearSession } from '../../session/session-thunks.ts';
import { useAccount } from '../../session/use-account.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { OperatorContact } from '../about/operator-contact.tsx';
import { accountTexts } from './texts.ts';

const formSchema = z.object({
  word: z
    .string()
    .trim()
    .toUpperCase()
    .pipe(z.enum(['DELETE', 'ELIMINA'])),
});

function DeletionForm({ email }: { email: string }) {
  const { t } = useTexts(accountTexts);
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const showToast = useToast();
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { word: '' },
    async onSubmit() {
      const { error } = await dispatch(callApi(deleteAccount, {}));
      if (error) return error;
      await dispatch(clearSession());
      showToast(t('deleted'));
      openTab('/personal');
    },
  });

  return (
    <>
      <FormField
        form={form}
        name="word"
        label={t('confirmationWord')}
        hint={t('deletionTarget', { email })}
        errorTexts={{ default: t('confirmationWord') }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <SubmitButton form={form} label={t('deletePermanently')} variant="danger" disabled={!form.formState.isValid} />
    </>
  );
}

/** Also the public deletion page that app stores link to, so it explains itself to a visitor. */
export function DeleteAccountScreen(): ReactNode {
  const { t } = useTexts(accountTexts);
  const account = useAccount();
  return (
    <PageScreen title={t('deleteAccount')}>
      <Notice title={t('deleteWarning')} message={t('deleteWarningHint')} isWarning />
      <Section title={t('erased')} isCompact>
        <Text color="muted">{t('erasedHint')}</Text>
      </Section>
      <Section title={t('kept')} isCompact>
        <Text color="muted">{t('keptHint')}</Text>
      </Section>
      {account ? (
        <DeletionForm key={account.id} email={account.email} />
      ) : (
        <>
          <Button label={t('signInToDelete')} href="/sign-in" />
          <OperatorContact title={t('cannotSignIn')} />
        </>
      )}
    </PageScreen>
  );
}
