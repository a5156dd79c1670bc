import type { PropertySummary } from '@aste/domain/property';
import ImagesIcon from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { RADIUS, SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { CountdownChip } from '../lot/countdown-chip.tsx';
import { LotPhoto } from '../lot/lot-photo.tsx';
import { PhotoPager } from './photo-pager.tsx';
import { propertyTexts } from './texts.ts';

const MOSAIC_SIDE_INDEXES = [1, 2];

interface GalleryProps {
  lot: PropertySummary;
  onPhotoPress: (index: number) => void;
}

/** A carousel on phones and a mosaic on wide screens. */
export function Gallery({ lot, onPhotoPress }: GalleryProps): ReactNode {
  const { t } = useTexts(propertyTexts);
  const { isWide, isDesktop, hasLargeText } = useBreakpoints();
  const [carouselIndex, setCarouselIndex] = useState(0);
  const total = lot.photos.length;

  function renderPhoto(index: number) {
    const hasCounter = total > 1 && (!isWide || index === 0);
    const counter = <Badge label={`${index + 1}/${total}`} icon={ImagesIcon} tone="scrim" style={styles.counter} />;
    return (
      <Touchable
        key={index}
        label={t('openPhoto', { number: index + 1, total })}
        onPress={() => onPhotoPress(index)}
        style={layoutStyles.fill}
      >
        <LotPhoto lot={lot} index={index} size="full" overlay={hasCounter && counter} style={layoutStyles.fill} />
      </Touchable>
    );
  }

  function renderPhotos() {
    if (total === 0) return <LotPhoto lot={lot} size="full" style={layoutStyles.fill} />;
    if (!isWide)
      return (
        <PhotoPager
          photos={lot.photos}
          index={carouselIndex}
          onIndexChange={setCarouselIndex}
          renderPhoto={renderPhoto}
        />
      );
    return (
      <View style={styles.mosaic}>
        <View style={styles.mosaicMain}>{renderPhoto(0)}</View>
        {total > 1 && (
          <View style={styles.mosaicSide}>{MOSAIC_SIDE_INDEXES.filter((index) => index < total).map(renderPhoto)}</View>
        )}
      </View>
    );
  }

  return (
    <View style={[isWide ? styles.wideFrame : styles.frame, isDesktop && styles.roundedFrame]}>
      {renderPhotos()}
      <CountdownChip lot={lot} style={[styles.chip, hasLargeText && styles.chipAboveCounter]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3 },
  wideFrame: { aspectRatio: 2 },
  roundedFrame: { overflow: 'hidden', borderRadius: RADIUS.card },
  mosaic: { flex: 1, flexDirection: 'row', gap: SPACE.xs },
  mosaicMain: { flex: 2 },
  mosaicSide: { flex: 1, gap: SPACE.xs },
  chip: { position: 'absolute', left: SPACE.md, bottom: SPACE.md },
  chipAboveCounter: { bottom: SPACE.md + SPACE.xxxl },
  counter: { alignSelf: 'flex-end', margin: SPACE.md },
});
