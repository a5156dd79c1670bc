import { requestPasswordReset } from '@aste/domain/api/auth';
import MailCheckIcon from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { callApi } from '../../api/call-api.ts';
import { EmailField } from '../../forms/account-fields.tsx';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { useApiForm } from '../../forms/use-api-form.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Button } from '../../ui/button.tsx';
import { Outcome } from '../../ui/outcome.tsx';
import { signInTexts } from './texts.ts';

export function ForgotPasswordForm({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { t } = useTexts(signInTexts);
  const dispatch = useAppDispatch();
  const [recipient, setRecipient] = useState<string>();
  const form = useApiForm({
    schema: requestPasswordReset.schema.body,
    defaultValues: { email },
    async onSubmit(body) {
      const { error } = await dispatch(callApi(requestPasswordReset, { body }));
      if (error) return error;
      setRecipient(body.email);
    },
  });
  const backAction = { label: t('backToSignIn'), onPress: onBack };

  if (recipient) {
    const message = t('linkSentHint', { email: recipient });
    return <Outcome icon={MailCheckIcon} title={t('linkSent')} message={message} action={backAction} />;
  }
  return (
    <>
      <EmailField form={form} name="email" enterKeyHint="send" isLast />
      <SubmitButton form={form} label={t('sendLink')} />
      <Button {...backAction} variant="text" />
    </>
  );
}
