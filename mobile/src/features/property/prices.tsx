import { formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import InfoIcon from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { Icon } from '../../ui/icon.tsx';
import { LabelledValue } from '../../ui/labelled-value.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { StartingPrice } from '../lot/starting-price.tsx';
import { propertyTexts } from './texts.ts';

/** A longer amount gets a smaller font, so that it does not wrap in the middle of its digits. */
const MAX_LARGE_VALUE_LENGTH = 12;

export function Prices({ lot }: { lot: PropertySummary }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.prices}>
      <StartingPrice lot={lot} variant="display" />
      <View style={layoutStyles.grid}>
        <PriceTile term="minimumOffer" amount={lot.minimum_offer_eur} />
        <PriceTile term="appraisedValue" amount={lot.appraised_value_eur} />
      </View>
    </View>
  );
}

function PriceTile({ term, amount }: { term: 'minimumOffer' | 'appraisedValue'; amount: number | null }) {
  const { t, language } = useTexts(propertyTexts);
  const styles = useStyles();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const value = amount === null ? t('unknown') : formatEuro(amount, language);

  return (
    <>
      <Touchable
        label={t('explain', { term: t(term), value })}
        onPress={() => setIsExplanationOpen(true)}
        style={[layoutStyles.gridCell, styles.tile]}
      >
        <LabelledValue
          label={t(term)}
          value={value}
          variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'body' : 'section'}
        />
        <View style={styles.infoIcon}>
          <Icon source={InfoIcon} size={16} color="muted" />
        </View>
      </Touchable>
      {isExplanationOpen && (
        <Dialog title={t(term)} onClose={() => setIsExplanationOpen(false)}>
          <Text>{t(`${term}Explanation`)}</Text>
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  prices: { gap: SPACE.md },
  tile: {
    flexDirection: 'row',
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tile,
  },
  infoIcon: { position: 'absolute', top: SPACE.md, right: SPACE.md },
}));
