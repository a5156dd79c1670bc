import { updateAccount } from '@aste/domain/api/account-settings';
import { changePassword } from '@aste/domain/api/auth';
import type { ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { callApi } from '../../api/call-api.ts';
import { PasswordField, PhoneField } from '../../forms/account-fields.tsx';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { useApiForm } from '../../forms/use-api-form.ts';
import { useTexts } from '../../i18n/texts.ts';
import { storeAccount } from '../../session/session-thunks.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { useToast } from '../../ui/toast.tsx';
import { accountTexts } from './texts.ts';

const phoneFormSchema = updateAccount.schema.body.pick({ phone: true });

export function PhoneDialog({ phone, onClose }: { phone: string | null; onClose: () => void }): ReactNode {
  const { t } = useTexts(accountTexts);
  const dispatch = useAppDispatch();
  const form = useApiForm({
    schema: phoneFormSchema,
    defaultValues: { phone: phone ?? '' },
    async onSubmit(body) {
      const { data, error } = await dispatch(callApi(updateAccount, { body }));
      if (error) return error;
      dispatch(storeAccount(data));
      onClose();
    },
  });
  return (
    <Dialog title={t('phone')} onClose={onClose}>
      <PhoneField form={form} name="phone" hint={t('phoneHint')} isLast />
      <SubmitButton form={form} label={t('save')} />
    </Dialog>
  );
}

export function PasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTexts(accountTexts);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useApiForm({
    schema: changePassword.schema.body,
    defaultValues: { current_password: '', password: '' },
    async onSubmit(body) {
      const { error } = await dispatch(callApi(changePassword, { body }));
      if (error) return error;
      dispatch(api.util.invalidateTags(['sessions']));
      showToast(t('passwordChanged'));
      onClose();
    },
  });
  return (
    <Dialog title={t('changePassword')} onClose={onClose}>
      <PasswordField form={form} name="current_password" nextField="password" />
      <PasswordField form={form} name="password" isNew isLast />
      <SubmitButton form={form} label={t('save')} />
    </Dialog>
  );
}
