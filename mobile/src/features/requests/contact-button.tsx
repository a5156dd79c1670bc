import type { PropertySummary } from '@aste/domain/property';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { OfflineHint } from '../../offline/offline-hint.tsx';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { Button } from '../../ui/button.tsx';
import { SPACE } from '../../ui/theme.ts';
import { requestTexts } from './texts.ts';

export function ContactButton({ lot, style }: { lot: PropertySummary; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTexts(requestTexts);
  const isOnline = useIsOnline();
  return (
    <View style={[{ gap: SPACE.sm }, style]}>
      <Button
        label={t('contactSpecialist')}
        icon={MessageCircleIcon}
        href={`/contact?property=${lot.id}`}
        disabled={!isOnline}
      />
      <OfflineHint />
    </View>
  );
}
