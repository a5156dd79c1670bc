import { SALE_TYPE_LABELS } from '@aste/domain/labels';
import { formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import { setStringAsync } from 'expo-clipboard';
import CopyIcon from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, TOUCH_TARGET } from '../../ui/theme.ts';
import { useToast } from '../../ui/toast.tsx';
import { propertyTexts } from './texts.ts';

export function CourtCase({ lot }: { lot: PropertySummary }): ReactNode {
  const { t, language } = useTexts(propertyTexts);
  return (
    <Section title={t('procedure')}>
      <View>
        <ValueRow label={t('court')} value={lot.court} />
        {lot.case_code ? <CaseCodeRow code={lot.case_code} /> : <ValueRow label={t('caseCode')} value={null} />}
        <ValueRow label={t('lot')} value={lot.lot_number === 'unico' ? t('singleLot') : lot.lot_number} />
        {lot.round_number !== null && (
          <ValueRow label={t('roundNumber')} value={t('round', { number: lot.round_number })} />
        )}
        <ValueRow label={t('saleType')} value={lot.sale_type && SALE_TYPE_LABELS[lot.sale_type][language]} />
        <ValueRow
          label={t('minimumRaise')}
          value={lot.minimum_raise_eur === null ? null : formatEuro(lot.minimum_raise_eur, language)}
        />
      </View>
    </Section>
  );
}

function Row({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween, styles.row]}>
      <Text variant="label" weight="regular" color="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

function ValueRow({ label, value }: { label: string; value: string | null }) {
  const { t } = useTexts(propertyTexts);
  return (
    <Row label={label}>
      <Text variant="label" style={layoutStyles.shrink}>
        {value ?? t('unknown')}
      </Text>
    </Row>
  );
}

function CaseCodeRow({ code }: { code: string }) {
  const { t } = useTexts(propertyTexts);
  const showToast = useToast();

  async function copyCode() {
    const isCopied = await setStringAsync(code).catch(() => false);
    showToast(t(isCopied ? 'caseCodeCopied' : 'copyFailed'));
  }

  return (
    <Row label={t('caseCode')}>
      <Button
        label={code}
        spokenLabel={t('copyCaseCode', { code })}
        variant="text"
        icon={CopyIcon}
        onPress={() => void copyCode()}
        style={layoutStyles.shrink}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: TOUCH_TARGET, alignContent: 'center', borderBottomWidth: 1, borderColor: colors.hairline },
}));
