import { endOtherSessions } from '@aste/domain/api/sessions';
import type { ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { callApi } from '../../api/call-api.ts';
import { PasswordField } from '../../forms/account-fields.tsx';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { useApiForm } from '../../forms/use-api-form.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { sessionTexts } from './session-texts.ts';

const formSchema = endOtherSessions.schema.body.omit({ session_id: true });

interface EndSessionsDialogProps {
  title: string;
  /** Default: every session but the current one. */
  sessionId?: string;
  onClose: () => void;
}

export function EndSessionsDialog({ title, sessionId, onClose }: EndSessionsDialogProps): ReactNode {
  const { t } = useTexts(sessionTexts);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { current_password: '' },
    async onSubmit(values) {
      const { error } = await dispatch(callApi(endOtherSessions, { body: { ...values, session_id: sessionId } }));
      if (error) return error;
      dispatch(api.util.invalidateTags(['sessions']));
      showToast(t(sessionId ? 'deviceSignedOut' : 'othersSignedOut'));
      onClose();
    },
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <Text color="muted">{t('confirmHint')}</Text>
      <PasswordField form={form} name="current_password" isLast />
      <SubmitButton form={form} label={t('signOut')} />
    </Dialog>
  );
}
