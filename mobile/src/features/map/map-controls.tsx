import ListIcon from 'lucide-react-native/icons/list';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MinusIcon from 'lucide-react-native/icons/minus';
import PentagonIcon from 'lucide-react-native/icons/pentagon';
import PlusIcon from 'lucide-react-native/icons/plus';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { createStyles, FLOATING_SHADOW, RADIUS, SPACE } from '../../ui/theme.ts';
import { useSearch } from '../search/use-search.ts';
import { mapTexts } from './texts.ts';
import type { Drawing } from './use-drawing.ts';
import type { UserLocation } from './use-user-location.ts';

const FLOATING_BUTTON = { variant: 'floating', isCompact: true } as const;
/** On a narrower screen the row would wrap, and the tab bar also leads to the list. */
const MIN_WIDTH_FOR_LIST_BUTTON = 360;

export function MapActions({ drawing, listHref }: { drawing: Drawing | null; listHref?: string }): ReactNode {
  const { t } = useTexts(mapTexts);
  const styles = useStyles();
  const { search, setPolygon, setIsDrawing } = useSearch();
  const { width } = useWindowDimensions();

  if (drawing) {
    return (
      <View style={styles.actions}>
        <Button {...FLOATING_BUTTON} label={t('cancelDrawing')} icon={XIcon} onPress={drawing.cancel} />
        {drawing.points.length > 0 && (
          <Button
            {...FLOATING_BUTTON}
            label={t('undo')}
            spokenLabel={t('undoPoint')}
            icon={UndoIcon}
            onPress={drawing.undoPoint}
          />
        )}
      </View>
    );
  }
  return (
    <View style={styles.actions}>
      {listHref && width >= MIN_WIDTH_FOR_LIST_BUTTON && (
        <Button {...FLOATING_BUTTON} label={t('list')} icon={ListIcon} href={listHref} />
      )}
      {search.polygon ? (
        <Button {...FLOATING_BUTTON} label={t('removeArea')} icon={XIcon} onPress={() => setPolygon(null)} />
      ) : (
        <Button {...FLOATING_BUTTON} label={t('drawArea')} icon={PentagonIcon} onPress={() => setIsDrawing(true)} />
      )}
    </View>
  );
}

export function ZoomButtons({ onZoom }: { onZoom: (levels: number) => void }): ReactNode {
  const { t } = useTexts(mapTexts);
  const styles = useStyles();
  return (
    <View style={styles.zoomButtons}>
      <IconButton label={t('zoomIn')} icon={PlusIcon} onPress={() => onZoom(1)} />
      <View style={styles.divider} />
      <IconButton label={t('zoomOut')} icon={MinusIcon} onPress={() => onZoom(-1)} />
    </View>
  );
}

export function LocationButton({ location: { permission, locate } }: { location: UserLocation }): ReactNode {
  const { t } = useTexts(mapTexts);
  if (permission !== 'granted') return null;
  return <IconButton label={t('locate')} icon={LocateFixedIcon} variant="floating" onPress={() => void locate()} />;
}

const useStyles = createStyles((colors) => ({
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, pointerEvents: 'box-none' },
  zoomButtons: { ...FLOATING_SHADOW, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  divider: { height: 1, marginHorizontal: SPACE.md, backgroundColor: colors.hairline },
}));
