import { classifyOffer, getMinimumOffer } from '@aste/domain/costs/offer';
import type { PropertySummary } from '@aste/domain/property';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleQuestionIcon from 'lucide-react-native/icons/circle-question-mark';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineTexts, useTexts } from '../../i18n/texts.ts';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';

const verdictTexts = defineTexts('offerVerdict', {
  void: { it: 'Offerta non valida', en: 'This offer is void' },
  voidHint: {
    it: 'È sotto l’offerta minima: viene scartata anche se è l’unica.',
    en: 'It is below the minimum offer, so it is discarded even if it is the only one.',
  },
  unknown: { it: 'Potrebbe non essere valida', en: 'This offer may be void' },
  unknownHint: {
    it: 'È sotto il prezzo base e non conosciamo l’offerta minima: leggi l’avviso.',
    en: 'It is below the starting price and we do not know the minimum. Read the notice.',
  },
  refusable: { it: 'Valida, ma può essere rifiutata', en: 'Valid, but it may be refused' },
  refusableHint: {
    it: 'È sotto il prezzo base: anche se è l’unica, il giudice può tentare una nuova asta.',
    en: 'It is below the starting price: the judge may try a new round even if it is alone.',
  },
  admissible: { it: 'Offerta valida', en: 'This offer is valid' },
  admissibleHint: {
    it: 'Raggiunge il prezzo base. Le regole di aggiudicazione sono nell’avviso.',
    en: 'It reaches the starting price. The notice says how the lot is awarded.',
  },
  binding: { it: 'Valida: se è l’unica, va accettata', en: 'Valid: if alone, it must be accepted' },
  bindingHint: {
    it: 'Raggiunge il prezzo base. Con più offerte si apre una gara, dalla più alta.',
    en: 'It reaches the starting price. Several offers lead to a contest, from the highest.',
  },
  estimatedMinimum: {
    it: 'La minima è stimata: controlla l’avviso.',
    en: 'The minimum is an estimate: check the notice.',
  },
});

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
