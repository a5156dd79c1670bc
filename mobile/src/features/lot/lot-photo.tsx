import type { Category, PropertySummary, Subtype } from '@aste/domain/property';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import apartmentBlock from '../../../assets/illustrations/apartment-block.svg';
import garage from '../../../assets/illustrations/garage.svg';
import land from '../../../assets/illustrations/land.svg';
import shop from '../../../assets/illustrations/shop.svg';
import villa from '../../../assets/illustrations/villa.svg';
import warehouse from '../../../assets/illustrations/warehouse.svg';
import { useDevice } from '../../device/use-device.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { createStyles, SPACE } from '../../ui/theme.ts';
import { lotTexts } from './texts.ts';

const CATEGORY_ILLUSTRATIONS: Record<Category, number> = {
  residential: apartmentBlock,
  commercial: shop,
  land,
  industrial: warehouse,
};
const SUBTYPE_ILLUSTRATIONS: Partial<Record<Subtype, number>> = {
  house: villa,
  villa,
  rural_house: villa,
  garage,
  parking_space: garage,
  cellar: garage,
  storage: warehouse,
};

interface LotPhotoProps {
  lot: PropertySummary;
  index?: number;
  /** `thumbnail` and `card` load the small rendition, where the server has one. */
  size: 'thumbnail' | 'card' | 'full';
  contentFit?: 'cover' | 'contain';
  /** Shown over the photo, but not over the illustration. */
  overlay?: ReactNode;
  style: StyleProp<ViewStyle>;
}

function getIllustration({ subtype, category }: PropertySummary): number {
  return (subtype && SUBTYPE_ILLUSTRATIONS[subtype]) ?? CATEGORY_ILLUSTRATIONS[category ?? 'residential'];
}

function resolvePhotoUrl(photo: string, size: LotPhotoProps['size'], apiUrl: string): string {
  if (!photo.startsWith('/')) return photo;
  return apiUrl + (size === 'full' ? photo : photo.replace(/\/full\.webp$/, '/card.webp'));
}

/** Shows a photo of `lot`, or a labelled illustration when the photo is missing or fails to load. */
export function LotPhoto({ lot, index = 0, size, contentFit = 'cover', overlay, style }: LotPhotoProps): ReactNode {
  const { t } = useTexts(lotTexts);
  const styles = useStyles();
  const { apiUrl } = useDevice();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const photo = lot.photos[index];
  const url = photo ? resolvePhotoUrl(photo, size, apiUrl) : null;
  const imageProps = { accessibilityLabel: '', contentFit, style: StyleSheet.absoluteFill };

  return (
    <View style={[styles.frame, style]}>
      {url !== null && url !== failedUrl ? (
        <>
          <Image {...imageProps} source={url} recyclingKey={url} onError={() => setFailedUrl(url)} />
          {overlay}
        </>
      ) : (
        <>
          <Image {...imageProps} source={getIllustration(lot)} />
          <Badge
            label={t('noPhoto')}
            tone="scrim"
            style={size === 'thumbnail' ? styles.thumbnailLabel : styles.label}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.sunken },
  label: { alignSelf: 'flex-end', margin: SPACE.md },
  thumbnailLabel: { justifyContent: 'center', paddingHorizontal: 0, paddingVertical: 2, borderRadius: 0 },
}));
