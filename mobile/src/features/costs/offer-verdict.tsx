import { classifyOffer, getMinimumOffer } from '@aste/domain/costs/offer';
import type { PropertySummary } from '@aste/domain/property';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleQuestionIcon from 'lucide-react-native/icons/circle-question-mark';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { verdictTexts } from './verdict-texts.ts';

const APPEARANCES = {
  void: { icon: CircleXIcon, color: 'danger', background: 'dangerTint' },
  unknown: { icon: CircleQuestionIcon, color: 'danger', background: 'dangerTint' },
  refusable: { icon: InfoIcon, color: 'muted', background: 'sunken' },
  admissible: { icon: CircleCheckIcon, color: 'brand', background: 'brandTint' },
  binding: { icon: CircleCheckIcon, color: 'brand', background: 'brandTint' },
} as const;

export function OfferVerdict({ lot, offerCents }: { lot: PropertySummary; offerCents: number }): ReactNode {
  const { t } = useTexts(verdictTexts);
  const colors = useColors();
  const verdict = classifyOffer(lot, offerCents);
  const { icon, color, background } = APPEARANCES[verdict];
  const dependsOnEstimate = (verdict === 'void' || verdict === 'refusable') && getMinimumOffer(lot)?.isEstimate;
  useAnnouncement(t(verdict));

  return (
    <View accessible aria-live="polite" style={[styles.verdict, { backgroundColor: colors[background] }]}>
      <Icon source={icon} color={color} />
      <View style={layoutStyles.fill}>
        <Text variant="label" weight="semibold">
          {t(verdict)}
        </Text>
        <Text variant="label" weight="regular">
          {t(`${verdict}Hint`)}
          {dependsOnEstimate && ` ${t('estimatedMinimum')}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.control },
});
