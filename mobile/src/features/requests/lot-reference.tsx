import { formatEuro } from '@aste/domain/numbers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { formatTown } from '../lot/lot-format.ts';
import { usePropertyQuery } from '../property/property-api.ts';
import { requestTexts } from './texts.ts';

/** Names the lot that a request is about. */
export function LotReference({ id }: { id: string }): ReactNode {
  const { language } = useTexts(requestTexts);
  const styles = useStyles();
  const { currentData: lot } = usePropertyQuery(id);
  if (!lot) return null;
  return (
    <View style={styles.tile}>
      <Text weight="semibold">{lot.title}</Text>
      <Text variant="label" weight="regular" color="muted">
        {joinFacts([formatEuro(lot.starting_price_eur, language), formatTown(lot), lot.case_code])}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.tile },
}));
