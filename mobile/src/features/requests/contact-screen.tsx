import { MAX_REQUESTS_PER_HOUR, MIN_MESSAGE_LENGTH, sendContactRequest } from '@aste/domain/api/contact-requests';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { callApi } from '../../api/call-api.ts';
import { PhoneField } from '../../forms/account-fields.tsx';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { useApiForm } from '../../forms/use-api-form.ts';
import { useDiscardGuard } from '../../forms/use-discard-guard.tsx';
import { useSubmissionId } from '../../forms/use-submission-id.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useGoBack } from '../../navigation/use-go-back.ts';
import { useAccount } from '../../session/use-account.ts';
import { useIntentHandler, useRequestSignIn } from '../../session/use-intent.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { ModalScreen } from '../../ui/modal-screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { LotReference } from './lot-reference.tsx';
import { MessageField } from './message-field.tsx';
import { sendMessage } from './requests-api.ts';
import { requestTexts } from './texts.ts';

const formSchema = sendContactRequest.schema.body.omit({ property_id: true });

/** A request about the lot in the `property` parameter, or a general one. A visitor writes first, and signs in to send. */
export function ContactScreen(): ReactNode {
  const { t } = useTexts(requestTexts);
  const { property: propertyId } = useLocalSearchParams<{ property?: string }>();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const showToast = useToast();
  const account = useAccount();
  const requestSignIn = useRequestSignIn();
  const getSubmissionId = useSubmissionId();

  const form = useApiForm({
    schema: formSchema,
    defaultValues: { message: '', phone: account?.phone ?? '' },
    problemTexts: { too_many_requests: t('hourlyLimit', { limit: MAX_REQUESTS_PER_HOUR }), not_found: t('deletedLot') },
    async onSubmit(values) {
      const body = { ...values, property_id: propertyId };
      const params = { id: getSubmissionId([account?.id, body]) };
      const { error } = await dispatch(sendMessage(callApi(sendContactRequest, { params, body })));
      if (error?.status === 401) requestSignIn({ type: 'contact' });
      if (error) return error;
      showToast(t('requestSent'), { label: t('title'), href: '/requests' });
      leaveScreen(goBack);
    },
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty, t('unsentMessage'));
  useIntentHandler('contact', form.submit, useIsFocused());

  return (
    <ModalScreen title={t(propertyId ? 'contactSpecialist' : 'askExpert')} onClose={goBack}>
      <ScrollView contentContainerStyle={layoutStyles.form} keyboardShouldPersistTaps="handled">
        {propertyId && <LotReference id={propertyId} />}
        <Text color="muted">{t('introduction')}</Text>
        <MessageField form={form} name="message" label={t('message')} minLength={MIN_MESSAGE_LENGTH} />
        <PhoneField form={form} name="phone" hint={t('phoneHint')} />
        <SubmitButton form={form} label={t('send')} />
        <Text variant="caption" color="muted">
          {t('independence')}
        </Text>
      </ScrollView>
      {discardDialog}
    </ModalScreen>
  );
}
