import type { ContactRequest } from '@aste/domain/api/contact-requests';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../clock/use-date-formatter.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { getLotPath } from '../lot/lot-format.ts';
import { RequestStatus } from './request-card.tsx';
import { requestTexts } from './texts.ts';

export function Conversation({ request }: { request: ContactRequest }): ReactNode {
  const { t } = useTexts(requestTexts);
  const styles = useStyles();
  const formatDate = useDateFormatter();
  const messages = [{ ...request, author: 'user' as const }, ...request.replies];

  return (
    <View style={styles.conversation}>
      <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
        <RequestStatus status={request.status} />
        {request.property && (
          <Button
            label={t('openLot')}
            href={getLotPath(request.property)}
            variant="text"
            trailingIcon={ChevronRightIcon}
            style={styles.lotLink}
          />
        )}
      </View>
      {messages.map(({ id, author, message, created_at }) => (
        <View key={id} accessible style={[styles.bubble, styles[author]]}>
          <Text variant="caption" color="muted">
            {joinFacts([t(author), formatDate(created_at, true), t('romeTime')])}
          </Text>
          <Text selectable>{message}</Text>
        </View>
      ))}
      {request.status !== 'answered' && (
        <Text variant="caption" color="muted" style={styles.note}>
          {t('awaitingAnswer')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  conversation: { gap: SPACE.md, paddingBottom: SPACE.sm },
  lotLink: { marginVertical: -SPACE.xs },
  bubble: { maxWidth: '88%', gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.card },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs, backgroundColor: colors.brandTint },
  staff: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs, backgroundColor: colors.tile },
  note: { textAlign: 'right' },
}));
