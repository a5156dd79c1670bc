import { convertToCents, convertToEuros } from '@aste/domain/costs/cents';
import { formatNumber } from '@aste/domain/numbers';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Slider } from '../../ui/slider.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, TEXT_VARIANTS, TOUCH_TARGET } from '../../ui/theme.ts';
import { createOfferScale, getAdjacentOffer, getOfferAtRatio, getOfferRatio } from './offer-scale.ts';
import { OfferTrack, OfferTrackLabels } from './offer-track.tsx';
import { costTexts } from './texts.ts';
import type { CostForm } from './use-cost-form.ts';
import { useMoneyFormats } from './use-money-formats.ts';

/** A longer amount gets a smaller font, so that it fits beside its label. */
const MAX_LARGE_AMOUNT_LENGTH = 7;

/** The offer, as a figure to type and as a slider. */
export function OfferControl({ form }: { form: CostForm }): ReactNode {
  const { t, language } = useTexts(costTexts);
  const styles = useStyles();
  const { formatAmount } = useMoneyFormats();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { offer: offerText = '' } = form.values;
  const scale = createOfferScale(form.lot);
  const offerEur = form.getAmount('offer');
  const offerCents = offerEur === null ? scale.base : convertToCents(offerEur);
  const variant = offerText.length > MAX_LARGE_AMOUNT_LENGTH ? 'price' : 'display';

  function setOffer(cents: number) {
    form.changeValues({ offer: formatNumber(convertToEuros(cents), language) });
  }

  function finishTyping() {
    setIsFocused(false);
    if (offerEur !== null) setOffer(offerCents);
  }

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[layoutStyles.row, styles.field, isFocused && styles.focusedField]}
      >
        <Text weight="semibold" aria-hidden style={styles.label}>
          {t('yourOffer')}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={t('yourOffer')}
          aria-invalid={offerEur === null}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          value={offerText}
          onChangeText={(offer) => form.changeValues({ offer })}
          onFocus={() => setIsFocused(true)}
          onBlur={finishTyping}
          style={[TEXT_VARIANTS[variant], styles.input]}
        />
        <Text variant={variant}>€</Text>
        <Icon source={PencilIcon} size={18} color="brand" />
      </Pressable>
      <Slider
        label={t('yourOffer')}
        ratio={getOfferRatio(scale, offerCents)}
        valueText={formatAmount(offerCents)}
        onSlide={(ratio) => setOffer(getOfferAtRatio(scale, ratio))}
        onStep={(direction) => setOffer(getAdjacentOffer(scale, offerCents, direction))}
      >
        <OfferTrack lot={form.lot} offerCents={offerCents} />
      </Slider>
      <OfferTrackLabels lot={form.lot} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { minHeight: TOUCH_TARGET, borderBottomWidth: 2, borderColor: 'transparent' },
  focusedField: { borderColor: colors.brand },
  label: { maxWidth: '40%' },
  input: { flex: 1, minWidth: 0, padding: 0, color: colors.ink, textAlign: 'right' },
}));
