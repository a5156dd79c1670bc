import type { ListedSession } from '@aste/domain/api/sessions';
import MonitorIcon from 'lucide-react-native/icons/monitor';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../clock/use-date-formatter.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { EndSessionsDialog } from './end-sessions-dialog.tsx';
import { sessionTexts } from './session-texts.ts';

/** With less room than this beside it, the button moves under the details. */
const MIN_DETAILS_WIDTH = 160;

export function SessionRow({ session }: { session: ListedSession }): ReactNode {
  const { t } = useTexts(sessionTexts);
  const formatDate = useDateFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, client, system, is_current, created_at, last_used_at } = session;
  const name = client && system ? t('deviceName', { client, system }) : (client ?? system ?? t('unknownDevice'));
  const signOutLabel = t('signOutDevice', { name });

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon source={system === 'iOS' || system === 'Android' ? SmartphoneIcon : MonitorIcon} color="brand" />
      </View>
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
        <View accessible style={styles.details}>
          <Text weight="semibold">{name}</Text>
          <Text variant="label" weight={is_current ? 'medium' : 'regular'} color={is_current ? 'brand' : 'muted'}>
            {is_current ? t('thisDevice') : t('lastUsed', { date: formatDate(last_used_at, true) })}
          </Text>
          <Text variant="label" weight="regular" color="muted">
            {t('signedIn', { date: formatDate(created_at, false) })}
          </Text>
        </View>
        {!is_current && (
          <Button
            label={t('signOut')}
            spokenLabel={signOutLabel}
            variant="text"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      {isConfirming && <EndSessionsDialog title={signOutLabel} sessionId={id} onClose={() => setIsConfirming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  icon: { paddingTop: 2 },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_DETAILS_WIDTH },
});
