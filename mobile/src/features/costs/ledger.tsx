import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, SPACE } from '../../ui/theme.ts';
import { useMoneyFormats } from './use-money-formats.ts';

export interface LedgerEntry {
  label: string;
  hint?: string;
  cents: number;
}

export function LedgerRow({ label, hint, cents, isStrong }: LedgerEntry & { isStrong?: boolean }): ReactNode {
  const { formatColumnAmount } = useMoneyFormats();
  const isStacked = useBreakpoints().hasLargeText;
  return (
    <View accessible>
      <View style={!isStacked && layoutStyles.row}>
        <Text variant="label" weight={isStrong ? 'semibold' : 'regular'} style={!isStacked && layoutStyles.fill}>
          {label}
        </Text>
        <Text variant="label" weight={isStrong ? 'semibold' : 'medium'} isTabular>
          {formatColumnAmount(cents)}
        </Text>
      </View>
      {hint && (
        <Text variant="caption" weight="regular" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Lists the entries that are not zero, above their total. */
export function Ledger({ entries, total }: { entries: LedgerEntry[]; total: LedgerEntry }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.ledger}>
      {entries.map((entry) => entry.cents !== 0 && <LedgerRow key={entry.label} {...entry} />)}
      <View style={styles.divider} />
      <LedgerRow {...total} isStrong />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  ledger: { gap: SPACE.sm },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
