import HeartOffIcon from 'lucide-react-native/icons/heart-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../device/use-device.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { PriceCutBadge } from '../history/price-cut-badge.tsx';
import { CompactLotCard } from '../lot/compact-lot-card.tsx';
import { FavouriteDetails } from '../watching/favourite-details.tsx';
import { useRemoveFavourite } from './heart-button.tsx';
import { favouriteTexts } from './texts.ts';
import type { FavouriteRow } from './use-favourites.ts';

export function FavouriteCard({ lot, favourite }: FavouriteRow): ReactNode {
  const { t } = useTexts(favouriteTexts);
  const styles = useStyles();
  const { SwipeRow } = useDevice();
  const removeFavourite = useRemoveFavourite();
  const isPriceCut = lot.starting_price_eur < (favourite?.property.auctions[0]?.starting_price_eur ?? 0);
  // Hidden from screen readers, because the heart does the same.
  const action = (
    <View aria-hidden style={styles.action}>
      <Icon source={HeartOffIcon} color="danger" />
      <Text variant="label" weight="semibold" color="danger">
        {t('swipeAction')}
      </Text>
    </View>
  );

  return (
    <SwipeRow action={action} onSwipe={() => removeFavourite(lot)}>
      <CompactLotCard
        lot={lot}
        badge={favourite && isPriceCut ? <PriceCutBadge property={favourite.property} /> : undefined}
        footer={
          favourite && (
            <View style={styles.details}>
              <FavouriteDetails favourite={favourite} />
            </View>
          )
        }
      />
    </SwipeRow>
  );
}

const useStyles = createStyles((colors) => ({
  details: { paddingHorizontal: SPACE.md },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    marginLeft: SPACE.sm,
    paddingHorizontal: SPACE.xxl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerTint,
  },
}));
