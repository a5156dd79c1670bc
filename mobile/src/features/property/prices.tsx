import { convertToEuros } from '@aste/domain/costs/cents';
import { getMinimumOffer } from '@aste/domain/costs/offer';
import { formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import InfoIcon from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { Icon } from '../../ui/icon.tsx';
import { LabelledValue } from '../../ui/labelled-value.tsx';
import { layoutStyles, useGridCellStyle } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { StartingPrice } from '../lot/starting-price.tsx';
import { priceTexts } from './price-texts.ts';

/** A longer amount gets a smaller font, so that it does not wrap in the middle of its digits. */
const MAX_LARGE_VALUE_LENGTH = 12;

export function Prices({ lot }: { lot: PropertySummary }): ReactNode {
  const styles = useStyles();
  const minimum = getMinimumOffer(lot);
  return (
    <View style={styles.prices}>
      <StartingPrice lot={lot} variant="display" />
      <View style={layoutStyles.grid}>
        <PriceTile
          term={minimum?.isEstimate ? 'estimatedMinimum' : 'minimumOffer'}
          amount={minimum && convertToEuros(minimum.cents)}
        />
        <PriceTile term="appraisedValue" amount={lot.appraised_value_eur} />
      </View>
    </View>
  );
}

interface PriceTileProps {
  term: 'minimumOffer' | 'estimatedMinimum' | 'appraisedValue';
  amount: number | null;
}

function PriceTile({ term, amount }: PriceTileProps) {
  const { t, language } = useTexts(priceTexts);
  const cellStyle = useGridCellStyle();
  const styles = useStyles();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const value = amount === null ? t('unknown') : formatEuro(amount, language);

  return (
    <>
      <Touchable
        label={t('explain', { term: t(term), value })}
        onPress={() => setIsExplanationOpen(true)}
        style={[cellStyle, styles.tile]}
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
