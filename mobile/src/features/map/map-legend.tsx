import CircleDashedIcon from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { FLOATING_SHADOW, SPACE } from '../../ui/theme.ts';
import { mapTexts } from './texts.ts';

export function MapLegend(): ReactNode {
  const { t } = useTexts(mapTexts);
  return <Badge label={t('legend')} icon={CircleDashedIcon} tone="surface" style={styles.legend} />;
}

const styles = StyleSheet.create({
  legend: { ...FLOATING_SHADOW, flexShrink: 1, gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: 10 },
});
