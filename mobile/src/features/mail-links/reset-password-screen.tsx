import { resetPassword } from '@aste/domain/api/auth';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { callApi } from '../../api/call-api.ts';
import { PasswordField } from '../../forms/account-fields.tsx';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { useApiForm } from '../../forms/use-api-form.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useAccount } from '../../session/use-account.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { PageScreen } from '../../ui/page-screen.tsx';
import { Text } from '../../ui/text.tsx';
import { LinkOutcome } from './link-outcome.tsx';
import { mailLinkTexts } from './texts.ts';
import { useLinkToken } from './use-link-token.ts';

const formSchema = resetPassword.schema.body.omit({ token: true });

export function ResetPasswordScreen(): ReactNode {
  const token = useLinkToken();
  return <PasswordReset key={token} token={token} />;
}

function PasswordReset({ token }: { token: string }) {
  const { t } = useTexts(mailLinkTexts);
  const dispatch = useAppDispatch();
  const router = useRouter();
  const account = useAccount();
  const [state, setState] = useState<'editing' | 'saved' | 'invalid'>(token ? 'editing' : 'invalid');
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      const { error } = await dispatch(callApi(resetPassword, { body: { token, password } }));
      if (error && error.problem?.code !== 'invalid_token') return error;
      setState(error ? 'invalid' : 'saved');
      // The reset has ended every session of its account. The next call finds out whether this is one of them.
      dispatch(api.util.invalidateTags(['account']));
    },
  });

  return (
    <PageScreen title={t('resetTitle')}>
      {state === 'editing' && (
        <>
          <Text color="muted">{t('resetHint')}</Text>
          <PasswordField form={form} name="password" isNew isLast />
          <SubmitButton form={form} label={t('savePassword')} />
        </>
      )}
      {state === 'saved' && (
        <LinkOutcome
          successTitle={t('passwordSaved')}
          message={t('passwordSavedHint')}
          action={account ? undefined : { label: t('signIn'), onPress: () => router.replace('/sign-in') }}
        />
      )}
      {state === 'invalid' && (
        <LinkOutcome
          message={t('resetAgain')}
          action={{ label: t('requestLink'), onPress: () => router.replace('/sign-in?mode=forgot') }}
        />
      )}
    </PageScreen>
  );
}
