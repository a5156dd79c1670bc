import { convertToCents } from '@aste/domain/costs/cents';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Pressable, TextInput, useWindowDimensions, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { getMaxAmountScale, useFont } from '../../ui/font-scale.ts';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { Slider } from '../../ui/slider.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, TOUCH_TARGET } from '../../ui/theme.ts';
import { createOfferScale, getAdjacentOffer, getOfferAtRatio, getOfferRatio } from './offer-scale.ts';
import { OfferTrack, OfferTrackLabels } from './offer-track.tsx';
import { costTexts } from './texts.ts';
import type { CostForm } from './use-cost-form.ts';
import { useMoneyFormats } from './use-money-formats.ts';

/** In a narrower window the label and the amount do not fit on one line. */
const MIN_INLINE_LABEL_WIDTH = 360;
const MAX_DISPLAY_AMOUNT_LENGTH = 9;
const MAX_PRICE_AMOUNT_LENGTH = 12;

/** A longer amount gets a smaller font, so that the field shows all its digits. */
function getAmountVariant(amountText: string) {
  if (amountText.length <= MAX_DISPLAY_AMOUNT_LENGTH) return 'display';
  return amountText.length <= MAX_PRICE_AMOUNT_LENGTH ? 'price' : 'section';
}

/** The offer, as a figure to type and as a slider. */
export function OfferControl({ form }: { form: CostForm }): ReactNode {
  const { t } = useTexts(costTexts);
  const styles = useStyles();
  const { formatAmount } = useMoneyFormats();
  const { hasLargeText } = useBreakpoints();
  const isStacked = useWindowDimensions().width < MIN_INLINE_LABEL_WIDTH || hasLargeText;
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { offer: offerText = '' } = form.values;
  const scale = createOfferScale(form.lot);
  const offerEur = form.getAmount('offer');
  const offerCents = offerEur === null ? scale.base : convertToCents(offerEur);
  const variant = getAmountVariant(offerText);
  // The pencil takes the room of about two characters.
  const maxFontScale = getMaxAmountScale(variant, offerText.padEnd(offerText.length + 2));
  const font = useFont(variant, maxFontScale);

  function setOffer(cents: number) {
    form.changeValues({ offer: formatAmount(cents) });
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
        style={[layoutStyles.wrappingRow, styles.field, isFocused && styles.focusedField]}
      >
        <Text weight="semibold" aria-hidden style={isStacked && styles.fullWidthLabel}>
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
          maxFontSizeMultiplier={maxFontScale}
          style={[font, styles.input]}
        />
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
  field: {
    minHeight: TOUCH_TARGET,
    alignContent: 'center',
    columnGap: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  focusedField: { borderColor: colors.brand },
  fullWidthLabel: { width: '100%' },
  input: { flex: 1, minWidth: 0, padding: 0, color: colors.ink, textAlign: 'right' },
}));
