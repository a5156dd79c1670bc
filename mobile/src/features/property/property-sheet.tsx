import { CATEGORY_LABELS, SUBTYPE_LABELS } from '@aste/domain/labels';
import type { PropertySummary } from '@aste/domain/property';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../../i18n/texts.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles, MAX_PAGE_WIDTH, useBreakpoints } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { SPACE, useColors } from '../../ui/theme.ts';
import { formatTown } from '../lot/lot-format.ts';
import { ContactButton } from '../requests/contact-button.tsx';
import { DatesPanel } from './dates-panel.tsx';
import { FactGrid } from './fact-grid.tsx';
import { Gallery } from './gallery.tsx';
import { RiskNotices, StatusNotice } from './notices.tsx';
import { PhotoViewer } from './photo-viewer.tsx';
import { Prices } from './prices.tsx';
import { PropertyHeader } from './property-header.tsx';
import { propertyTexts } from './texts.ts';

const SIDE_PANEL_WIDTH = 360;
/** The scroll offset at which most of the gallery is gone and the header becomes opaque. */
const OPAQUE_HEADER_OFFSET = 180;

interface PropertySheetProps {
  lot: PropertySummary;
  /** Shown under the title. */
  notice: ReactNode;
  details: ReactNode;
}

interface SheetLayoutProps extends PropertySheetProps {
  gallery: ReactNode;
}

export function PropertySheet(props: PropertySheetProps): ReactNode {
  const SheetLayout = useBreakpoints().isDesktop ? TwoColumnSheet : OneColumnSheet;
  // The viewer is outside the layout, which changes when a tablet rotates.
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <>
      <SheetLayout {...props} gallery={<Gallery lot={props.lot} onPhotoPress={setViewerIndex} />} />
      {viewerIndex !== null && (
        <PhotoViewer lot={props.lot} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </>
  );
}

function OneColumnSheet({ lot, gallery, notice, details }: SheetLayoutProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={layoutStyles.fill}>
      <View style={styles.overlayHeader}>
        <PropertyHeader lot={lot} isOverPhoto={!isScrolled} />
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)}
        contentContainerStyle={{ paddingTop: insets.top, paddingBottom: SPACE.lg }}
      >
        {gallery}
        <View style={styles.content}>
          <View style={styles.group}>
            <Title lot={lot} />
            {notice}
            <StatusNotice lot={lot} />
            <Prices lot={lot} />
          </View>
          <DatesPanel lot={lot} />
          <Facts lot={lot} />
          {details}
        </View>
      </ScrollView>
      <ContactButton
        lot={lot}
        style={[styles.contactBar, { borderColor: colors.hairline, marginBottom: insets.bottom }]}
      />
    </View>
  );
}

function TwoColumnSheet({ lot, gallery, notice, details }: SheetLayoutProps) {
  const pageMargin = Math.max(0, (useWindowDimensions().width - MAX_PAGE_WIDTH) / 2);
  return (
    <>
      <PropertyHeader lot={lot} />
      <View style={layoutStyles.fill}>
        <ScrollView contentContainerStyle={[layoutStyles.page, styles.content, styles.mainColumn]}>
          {gallery}
          <Title lot={lot} />
          {notice}
          <Facts lot={lot} />
          {details}
        </ScrollView>
        <ScrollView
          style={[styles.sidePanel, { right: pageMargin + SPACE.lg }]}
          contentContainerStyle={styles.sidePanelContent}
        >
          <StatusNotice lot={lot} />
          <Prices lot={lot} />
          <ContactButton lot={lot} />
          <DatesPanel lot={lot} />
        </ScrollView>
      </View>
    </>
  );
}

function Title({ lot }: { lot: PropertySummary }) {
  const { language } = useTexts(propertyTexts);
  return (
    <View style={styles.title}>
      <Text role="heading" variant="title">
        {lot.title}
      </Text>
      <Text variant="label" color="muted">
        {joinFacts([
          formatTown(lot),
          lot.subtype && SUBTYPE_LABELS[lot.subtype][language],
          CATEGORY_LABELS[lot.category ?? 'other'][language],
        ])}
      </Text>
    </View>
  );
}

function Facts({ lot }: { lot: PropertySummary }) {
  return (
    <View style={styles.group}>
      <FactGrid lot={lot} />
      <RiskNotices lot={lot} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlayHeader: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  content: { gap: SPACE.xl, padding: SPACE.lg },
  contactBar: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderTopWidth: 1 },
  group: { gap: SPACE.md },
  title: { gap: SPACE.xs },
  mainColumn: { paddingVertical: SPACE.xl, paddingRight: SIDE_PANEL_WIDTH + SPACE.xxxl },
  sidePanel: { position: 'absolute', top: 0, width: SIDE_PANEL_WIDTH, maxHeight: '100%' },
  sidePanelContent: { gap: SPACE.xl, paddingVertical: SPACE.xl },
});
