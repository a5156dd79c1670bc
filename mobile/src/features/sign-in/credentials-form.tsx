import { logIn, registerAccount } from '@aste/domain/api/auth';
import { useEffect, useState, type ReactNode } from 'react';
import { callApi } from '../../api/call-api.ts';
import { EmailField, PasswordField } from '../../forms/account-fields.tsx';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { useApiForm } from '../../forms/use-api-form.ts';
import { useTexts } from '../../i18n/texts.ts';
import { startSession } from '../../session/session-thunks.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { useToast } from '../../ui/toast.tsx';
import { PrivacyNotice } from '../about/privacy-screen.tsx';
import { signInTexts } from './texts.ts';

const registrationSchema = registerAccount.schema.body.omit({ language: true });

interface CredentialsFormProps {
  email: string;
  isRegistration: boolean;
  onForgotPassword: (email: string) => void;
}

export function CredentialsForm({ email, isRegistration, onForgotPassword }: CredentialsFormProps): ReactNode {
  const { t, language } = useTexts(signInTexts);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);
  const form = useApiForm({
    schema: isRegistration ? registrationSchema : logIn.schema.body,
    defaultValues: { email, password: '' },
    problemTexts: { invalid_credentials: t('invalidCredentials'), email_taken: t('emailTaken') },
    async onSubmit(body) {
      const { data, error } = await dispatch(
        isRegistration ? callApi(registerAccount, { body: { ...body, language } }) : callApi(logIn, { body }),
      );
      if (error) return error;
      if (isRegistration) showToast(t('registered'));
      await dispatch(startSession(data));
    },
  });
  const { clearErrors } = form;
  useEffect(() => clearErrors(), [clearErrors, isRegistration]);

  return (
    <>
      <EmailField form={form} name="email" nextField="password" />
      <PasswordField
        form={form}
        name="password"
        label={t('password')}
        isNew={isRegistration}
        enterKeyHint="go"
        isLast
      />
      <SubmitButton form={form} label={t(isRegistration ? 'createAccount' : 'signIn')} />
      {isRegistration ? (
        <Button label={t('privacy')} variant="text" onPress={() => setIsPrivacyOpen(true)} />
      ) : (
        <Button label={t('forgotPassword')} variant="text" onPress={() => onForgotPassword(form.getValues('email'))} />
      )}
      {isPrivacyOpen && (
        <Dialog title={t('privacy')} onClose={() => setIsPrivacyOpen(false)}>
          <PrivacyNotice />
        </Dialog>
      )}
    </>
  );
}
