import type { PropertySummary } from '@aste/domain/property';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { useToast } from '../../ui/toast.tsx';
import { favouriteTexts } from './texts.ts';
import { useIsFavourite, useSetFavourite } from './use-favourites.ts';

interface HeartButtonProps {
  lot: PropertySummary;
  variant?: 'plain' | 'disc';
  style?: StyleProp<ViewStyle>;
}

/** Returns the function that removes a favourite and offers to undo it. */
export function useRemoveFavourite(): (lot: PropertySummary) => void {
  const { t } = useTexts(favouriteTexts);
  const setFavourite = useSetFavourite();
  const showToast = useToast();
  return (lot) => {
    setFavourite(lot, false);
    showToast(t('removed'), { label: t('undo'), onPress: () => setFavourite(lot, true) });
  };
}

export function HeartButton({ lot, variant, style }: HeartButtonProps): ReactNode {
  const { t } = useTexts(favouriteTexts);
  const isFavourite = useIsFavourite(lot.id);
  const setFavourite = useSetFavourite();
  const removeFavourite = useRemoveFavourite();
  return (
    <IconButton
      label={t(isFavourite ? 'remove' : 'add')}
      icon={HeartIcon}
      color={isFavourite ? 'heart' : 'ink'}
      isFilled={isFavourite}
      variant={variant}
      style={style}
      onPress={() => (isFavourite ? removeFavourite(lot) : setFavourite(lot, true))}
    />
  );
}
