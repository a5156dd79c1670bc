import type { PropertySummary } from '@aste/domain/property';
import { StatusBar } from 'expo-status-bar';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import XIcon from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, View, type FlatList, type ViewStyle } from 'react-native';
import { useDevice } from '../../device/use-device.ts';
import { commonTexts } from '../../i18n/common-texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { useDisplaySettings } from '../../ui/display-settings.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, SPACE } from '../../ui/theme.ts';
import { useWindowInsets } from '../../ui/use-window-insets.ts';
import { LotPhoto } from '../lot/lot-photo.tsx';
import { PhotoPager } from './photo-pager.tsx';
import { propertyTexts } from './texts.ts';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  lot: PropertySummary;
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ lot, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTexts(propertyTexts);
  const common = useTexts(commonTexts);
  const styles = useStyles();
  const { top, bottom, left, right } = useWindowInsets();
  const pagerRef = useRef<FlatList<string>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [zoomKey, setZoomKey] = useState(0);
  const { ZoomView } = useDevice();
  const { isMotionReduced } = useDisplaySettings();

  function resetZoom() {
    if (isZoomed) setZoomKey(zoomKey + 1);
    setIsZoomed(false);
  }

  function showPhoto(photoIndex: number) {
    resetZoom();
    pagerRef.current?.scrollToIndex({ index: photoIndex, animated: !isMotionReduced });
  }

  function renderPhoto(photoIndex: number, pageSize: ViewStyle) {
    return (
      <ZoomView key={zoomKey} maxScale={MAX_ZOOM_SCALE} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
        <LotPhoto lot={lot} index={photoIndex} size="full" contentFit="contain" style={[pageSize, styles.photo]} />
      </ZoomView>
    );
  }

  return (
    <Modal
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('photos')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View
        onLayout={resetZoom}
        style={[styles.backdrop, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
      >
        <IconButton
          label={common.t('close')}
          icon={XIcon}
          variant="disc"
          onPress={onClose}
          style={styles.closeButton}
        />
        <PhotoPager
          ref={pagerRef}
          photos={lot.photos}
          index={index}
          isFocusable
          isScrollEnabled={!isZoomed}
          onIndexChange={setIndex}
          renderPhoto={renderPhoto}
        />
        <View style={styles.controls}>
          <IconButton
            label={t('previousPhoto')}
            icon={ChevronLeftIcon}
            variant="disc"
            disabled={index <= 0}
            onPress={() => showPhoto(index - 1)}
          />
          <Text
            aria-live="polite"
            color="onScrim"
            weight="medium"
            isTabular
          >{`${index + 1}/${lot.photos.length}`}</Text>
          <IconButton
            label={t('nextPhoto')}
            icon={ChevronRightIcon}
            variant="disc"
            disabled={index >= lot.photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.photoBackdrop },
  photo: { backgroundColor: colors.photoBackdrop },
  closeButton: { margin: SPACE.sm },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xl, padding: SPACE.lg },
}));
