import type { ContactRequest } from '@aste/domain/api/contact-requests';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../clock/use-date-formatter.ts';
import { useTexts, type Translator } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { formatTown } from '../lot/lot-format.ts';
import { requestTexts } from './texts.ts';

const STATUS_TONES = { sent: 'neutral', in_progress: 'tint', answered: 'brand' } as const;

export function formatSubject(
  { property, property_id }: ContactRequest,
  { t }: Translator<typeof requestTexts>,
): string {
  if (property) return joinFacts([property.title, formatTown(property)]);
  return t(property_id ? 'deletedLot' : 'general');
}

export function RequestStatus({ status }: Pick<ContactRequest, 'status'>): ReactNode {
  const { t } = useTexts(requestTexts);
  return <Badge label={t(status)} tone={STATUS_TONES[status]} />;
}

export function RequestCard({ request }: { request: ContactRequest }): ReactNode {
  const translator = useTexts(requestTexts);
  const { t } = translator;
  const styles = useStyles();
  const formatDate = useDateFormatter();
  const subject = formatSubject(request, translator);
  const lastReply = request.replies.at(-1);
  const date = formatDate((lastReply ?? request).created_at, false);

  return (
    <Card>
      <Touchable
        label={joinFacts([subject, t(request.status), date])}
        isNamedByContent
        href={`/requests/${request.id}`}
        style={styles.link}
      >
        <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
          <RequestStatus status={request.status} />
          <Text variant="caption" color="muted">
            {date}
          </Text>
        </View>
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <Text weight="semibold">{subject}</Text>
            <Text variant="label" weight="regular" color="muted" numberOfLines={2}>
              {request.message}
            </Text>
          </View>
          <Icon source={ChevronRightIcon} size={18} color="muted" />
        </View>
        {lastReply && (
          <View style={styles.reply}>
            <Text variant="caption" weight="semibold" color="brand">
              {t(lastReply.author)}
            </Text>
            <Text variant="label" weight="regular" numberOfLines={3}>
              {lastReply.message}
            </Text>
          </View>
        )}
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  link: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.card },
  reply: { gap: 2, padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.tile },
}));
