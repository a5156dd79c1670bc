import type { Favourite } from '@aste/domain/api/favourites';
import { formatEuro } from '@aste/domain/numbers';
import { PLAN_STEPS } from '@aste/domain/plan';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import PencilIcon from 'lucide-react-native/icons/pencil';
import StickyNoteIcon from 'lucide-react-native/icons/sticky-note';
import TargetIcon from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { watchingTexts } from './texts.ts';

/** The lower part of a favourite's card: its note and target, and the links to edit them and to its plan. */
export function FavouriteDetails({ favourite }: { favourite: Favourite }): ReactNode {
  const { t, language } = useTexts(watchingTexts);
  const styles = useStyles();
  const { property: lot, note, target_price_eur: target, plan_ticks } = favourite;
  const isTargetReached = target !== null && lot.status === 'scheduled' && lot.starting_price_eur <= target;
  const planLabel = t('plan', { done: PLAN_STEPS.filter((step) => plan_ticks[step]).length, total: PLAN_STEPS.length });

  return (
    <View>
      {(note !== null || target !== null) && (
        <View style={styles.tile}>
          {note !== null && (
            <View style={styles.line}>
              <Icon source={StickyNoteIcon} size={18} color="brand" />
              <Text variant="label" weight="regular" numberOfLines={3} style={layoutStyles.fill}>
                {note}
              </Text>
            </View>
          )}
          {target !== null && (
            <View accessible style={styles.line}>
              <Icon source={TargetIcon} size={18} color={isTargetReached ? 'saving' : 'brand'} />
              <View style={[layoutStyles.fill, layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
                <Text variant="label" color={isTargetReached ? 'saving' : 'ink'}>
                  {t(isTargetReached ? 'targetReached' : 'target')}
                </Text>
                <Text variant="label" weight="semibold" isTabular>
                  {formatEuro(target, language)}
                </Text>
              </View>
            </View>
          )}
        </View>
      )}
      <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
        <Button
          label={t('addDetails')}
          spokenLabel={`${t('addDetails')}: ${lot.title}`}
          variant="text"
          icon={PencilIcon}
          href={`/note/${lot.id}`}
        />
        <Button
          label={planLabel}
          spokenLabel={`${planLabel}: ${lot.title}`}
          variant="text"
          icon={ListChecksIcon}
          href={`/plan/${lot.id}`}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.tile },
  line: { flexDirection: 'row', gap: SPACE.sm },
}));
