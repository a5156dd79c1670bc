import { sendContactReply } from '@aste/domain/api/contact-requests';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { callApi } from '../../api/call-api.ts';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { useApiForm } from '../../forms/use-api-form.ts';
import { useDiscardGuard } from '../../forms/use-discard-guard.tsx';
import { useSubmissionId } from '../../forms/use-submission-id.ts';
import { useTexts } from '../../i18n/texts.ts';
import { selectLists } from '../../offline/offline-slice.ts';
import { selectUserId } from '../../session/session-slice.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { PageScreen } from '../../ui/page-screen.tsx';
import { Conversation } from './conversation.tsx';
import { MessageField } from './message-field.tsx';
import { formatSubject } from './request-card.tsx';
import { POLL_FOR_REPLIES, sendMessage, useRequestsSyncQuery } from './requests-api.ts';
import { RequestsScreen } from './requests-screen.tsx';
import { requestTexts } from './texts.ts';

export function ConversationScreen(): ReactNode {
  const translator = useTexts(requestTexts);
  const { t } = translator;
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const getSubmissionId = useSubmissionId();
  const [sentCount, setSentCount] = useState(0);
  useRequestsSyncQuery(useSelector(selectUserId) ?? skipToken, POLL_FOR_REPLIES);
  const request = useSelector(selectLists).contact_requests?.items.find((item) => item.id === id);

  const form = useApiForm({
    schema: sendContactReply.schema.body,
    defaultValues: { message: '' },
    problemTexts: { reply_limit_reached: t('replyLimit') },
    async onSubmit(body) {
      // The count makes a repeated text a new reply once the earlier one has arrived.
      const params = { id, reply_id: getSubmissionId([sentCount, body]) };
      const { error } = await dispatch(sendMessage(callApi(sendContactReply, { params, body })));
      if (error) return error;
      setSentCount(sentCount + 1);
      form.resetField('message');
    },
  });
  const { discardDialog } = useDiscardGuard(form.formState.isDirty && request !== undefined, t('unsentMessage'));

  // The list has the states for a visitor, loading and failure, and it is the way on from an unknown id.
  if (!request) return <RequestsScreen />;
  return (
    <PageScreen title={t('conversation')} subtitle={formatSubject(request, translator)}>
      <Conversation request={request} />
      <MessageField form={form} name="message" label={t('reply')} readOnly={form.isSubmitting} />
      <SubmitButton form={form} label={t('sendReply')} />
      {discardDialog}
    </PageScreen>
  );
}
