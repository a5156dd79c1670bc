import type { ContactReply } from '@aste/domain/api/contact-requests';
import { getConversation, replyToRequest } from '@aste/domain/api/staff/requests';
import { Box, Link, Typography } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { callApi, hasErrorCode } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { Badge } from '../ui/badge.tsx';
import { Hint } from '../ui/hint.tsx';
import { PlainInput } from '../ui/inputs.tsx';
import { Columns, Page } from '../ui/page.tsx';
import { PendingPage } from '../ui/query-state.tsx';
import { Fact, Section } from '../ui/section.tsx';
import { RequestActions } from './request-actions.tsx';
import { RequestLot } from './request-lot.tsx';

const STATUS_TONES = { sent: 'warning', in_progress: 'primary', answered: 'success', closed: undefined } as const;

function Message({ author, message, created_at }: Omit<ContactReply, 'id'>): ReactNode {
  const { translate, formatDate } = useI18n();
  const isOwn = author === 'staff';
  return (
    <Box
      sx={{
        alignSelf: isOwn ? 'end' : 'start',
        maxWidth: '85%',
        px: 2,
        py: 1.5,
        borderRadius: '16px',
        bgcolor: isOwn ? 'primary.light' : 'background.default',
      }}
    >
      <Typography variant="caption" color="textSecondary">
        {translate(`inbox.${author}`)} · {formatDate(created_at)}
      </Typography>
      <Typography whiteSpace="pre-wrap">{message}</Typography>
    </Box>
  );
}

function ReplyForm({ requestId }: { requestId: string }): ReactNode {
  const { translate } = useI18n();
  const [replyId, setReplyId] = useState(() => crypto.randomUUID());

  /** Keeps `replyId` after a failure, so that a retry cannot send the reply twice. */
  async function sendReply(body: { message: string }): Promise<void> {
    try {
      await callApi(replyToRequest, { params: { id: requestId, reply_id: replyId }, body });
      setReplyId(crypto.randomUUID());
    } catch (error) {
      if (hasErrorCode(error, 'reply_already_sent')) setReplyId(crypto.randomUUID());
      throw error;
    }
  }

  return (
    <ApiForm warnWhenUnsavedChanges save={sendReply} submitLabel={translate('inbox.send')}>
      <PlainInput
        source="message"
        multiline
        minRows={4}
        label={translate('inbox.reply')}
        helperText={translate('inbox.replyHint')}
      />
    </ApiForm>
  );
}

export function RequestPage(): ReactNode {
  const { translate, formatDate } = useI18n();
  const { id = '' } = useParams();
  const { data: request, error } = useApiQuery(getConversation, { params: { id } });
  if (!request) return <PendingPage error={error} />;
  const { email, phone, message, property, status, created_at } = request;

  const side = (
    <>
      <Section title={translate('inbox.contact')}>
        <Fact label={translate('common.email')}>
          {email && <Link href={`mailto:${encodeURIComponent(email)}`}>{email}</Link>}
        </Fact>
        <Fact label={translate('common.phone')}>{phone && <Link href={`tel:${phone}`}>{phone}</Link>}</Fact>
        <Fact label={translate('inbox.assignee')}>{request.assignee_email}</Fact>
      </Section>
      {property && <RequestLot id={property.id} />}
    </>
  );

  return (
    <Page
      title={property?.title ?? translate('inbox.general')}
      subtitle={translate('inbox.received', { date: formatDate(created_at) })}
      backTo="/requests"
      actions={email && <RequestActions request={request} />}
    >
      <Columns side={side}>
        <Section
          title={translate('inbox.conversation')}
          action={<Badge tone={STATUS_TONES[status]}>{translate(`inbox.${status}`)}</Badge>}
        >
          {message === null ? (
            <Hint>{translate('error.account_deleted')}</Hint>
          ) : (
            <>
              <Message author="user" message={message} created_at={created_at} />
              {request.replies.map((reply) => (
                <Message key={reply.id} {...reply} />
              ))}
              <ReplyForm requestId={id} />
            </>
          )}
        </Section>
      </Columns>
    </Page>
  );
}
