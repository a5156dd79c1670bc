import { OCCUPANCY_LABELS, RIGHT_SOLD_LABELS } from '@aste/domain/labels';
import { formatArea, formatNumber } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import CircleQuestionMarkIcon from 'lucide-react-native/icons/circle-question-mark';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import ScalingIcon from 'lucide-react-native/icons/scaling';
import UsersRoundIcon from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Icon } from '../../ui/icon.tsx';
import { LabelledValue } from '../../ui/labelled-value.tsx';
import { layoutStyles, useGridCellStyle } from '../../ui/layout.ts';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { propertyTexts } from './texts.ts';

export function FactGrid({ lot: { area_m2, rooms, occupancy, right_sold } }: { lot: PropertySummary }): ReactNode {
  const { t, language } = useTexts(propertyTexts);
  const cellStyle = useGridCellStyle();
  const styles = useStyles();
  const facts = [
    { icon: ScalingIcon, label: t('area'), value: area_m2 === null ? null : formatArea(area_m2, language) },
    { icon: DoorOpenIcon, label: t('rooms'), value: rooms === null ? null : formatNumber(rooms, language) },
    {
      icon: occupancy ? UsersRoundIcon : CircleQuestionMarkIcon,
      label: t('occupancy'),
      value: occupancy && OCCUPANCY_LABELS[occupancy][language],
      isRisk: occupancy !== 'vacant',
    },
    {
      icon: KeyRoundIcon,
      label: t('rightSold'),
      value: right_sold && RIGHT_SOLD_LABELS[right_sold][language],
      isRisk: right_sold !== null && right_sold !== 'whole',
    },
  ];

  return (
    <View style={layoutStyles.grid}>
      {facts.map(({ icon, label, value, isRisk }) => (
        <View key={label} style={[cellStyle, layoutStyles.row, styles.fact]}>
          <View style={[styles.icon, isRisk && styles.riskIcon]}>
            <Icon source={icon} color={isRisk ? 'danger' : 'ink'} />
          </View>
          <LabelledValue label={label} value={value ?? t('unknown')} color={isRisk ? 'danger' : 'ink'} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fact: { alignItems: 'flex-start', paddingBottom: SPACE.xs },
  icon: { padding: 10, borderRadius: RADIUS.control, backgroundColor: colors.tile },
  riskIcon: { backgroundColor: colors.dangerTint },
}));
