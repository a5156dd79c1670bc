import { isOpenForOffers } from '@aste/domain/plan';
import type { PropertySummary } from '@aste/domain/property';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalculatorIcon from 'lucide-react-native/icons/calculator';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import StickyNoteIcon from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClock } from '../../clock/use-clock.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { MenuRow } from '../../ui/menu-row.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useFavourite } from '../favourites/use-favourites.ts';
import { toolTexts } from './tool-texts.ts';

/** The sheet's links to the calculator, the plan, the note and the guide. */
export function BiddingTools({ lot }: { lot: PropertySummary }): ReactNode {
  const { t } = useTexts(toolTexts);
  const styles = useStyles();
  const isFavourite = useFavourite(lot.id) !== undefined;
  const isOpen = useClock((nowMs) => isOpenForOffers(lot, nowMs));

  return (
    <Card>
      <Touchable label={`${t('costs')} ${t('costsHint')}`} href={`/costs/${lot.id}`} style={styles.costsLink}>
        <View style={styles.iconTile}>
          <Icon source={CalculatorIcon} color="brand" />
        </View>
        <View style={layoutStyles.fill}>
          <Text weight="semibold">{t('costs')}</Text>
          <Text variant="label" weight="regular" color="muted">
            {t('costsHint')}
          </Text>
        </View>
        <Icon source={ChevronRightIcon} size={18} color="brand" />
      </Touchable>
      {(isOpen || isFavourite) && <MenuRow label={t('plan')} icon={ListChecksIcon} href={`/plan/${lot.id}`} />}
      {isFavourite && <MenuRow label={t('note')} icon={StickyNoteIcon} href={`/note/${lot.id}`} />}
      <MenuRow label={t('guide')} icon={BookOpenIcon} href="/guide" />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  costsLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    backgroundColor: colors.brandTint,
  },
  iconTile: { padding: 10, borderRadius: RADIUS.control, backgroundColor: colors.surface },
}));
