import { RIGHT_SOLD_LABELS, STATUS_LABELS } from '@aste/domain/labels';
import { formatArea, formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useDispatch } from 'react-redux';
import { useDateFormatter } from '../../clock/use-date-formatter.ts';
import { useTexts } from '../../i18n/texts.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { formatHeadline, getLotPath } from './lot-format.ts';
import { openedLotSlice } from './opened-lot-slice.ts';
import { lotTexts } from './texts.ts';
import { useAreOffersClosed } from './use-countdown.ts';

interface LotLinkProps {
  lot: PropertySummary;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes a card one link to the sheet of `lot`. Its accessible name omits the ticking countdown. */
export function LotLink({ lot, style, children }: LotLinkProps): ReactNode {
  const { t, language } = useTexts(lotTexts);
  const formatDate = useDateFormatter('long');
  const dispatch = useDispatch();
  const areOffersClosed = useAreOffersClosed(lot);
  const label = joinFacts([
    formatHeadline(lot, language),
    `${t('startingPrice')} ${formatEuro(lot.starting_price_eur, language)}`,
    lot.area_m2 !== null && formatArea(lot.area_m2, language),
    lot.right_sold && lot.right_sold !== 'whole' && RIGHT_SOLD_LABELS[lot.right_sold][language],
    t('auctionOn', { date: formatDate(lot.auction_at, lot.auction_has_time) }),
    lot.status === 'scheduled' ? areOffersClosed && t('offersClosed') : STATUS_LABELS[lot.status][language],
  ]);

  return (
    <Touchable
      label={label}
      isNamedByContent
      href={getLotPath(lot)}
      onPress={() => dispatch(openedLotSlice.actions.setOpenedLot(lot))}
      style={style}
    >
      {children}
    </Touchable>
  );
}
