import { listTaxRegimes } from '@aste/domain/costs/tax-regime';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { FieldFrame } from '../../ui/field-frame.tsx';
import { Icon } from '../../ui/icon.tsx';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { FieldCell } from './amount-input.tsx';
import { fieldTexts } from './field-texts.ts';
import type { CostForm } from './use-cost-form.ts';

/** Renders nothing for a lot that can be taxed in only one way. */
export function RegimeSelect({ form }: { form: CostForm }): ReactNode {
  const { t } = useTexts(fieldTexts);
  const [isOpen, setIsOpen] = useState(false);
  const regimes = listTaxRegimes(form.lot);
  const { regime } = form.assumptions;
  if (regimes.length === 1) return null;

  return (
    <FieldCell label={t('regime')}>
      <Touchable label={`${t('regime')}: ${t(regime)}`} onPress={() => setIsOpen(true)}>
        <FieldFrame>
          <Text style={styles.value}>{t(regime)}</Text>
          <Icon source={ChevronDownIcon} size={18} color="muted" />
        </FieldFrame>
      </Touchable>
      {isOpen && (
        <Dialog title={t('regime')} onClose={() => setIsOpen(false)}>
          <RadioGroup
            label={t('regime')}
            options={regimes.map((value) => ({ value, label: t(value) }))}
            value={regime}
            onChange={(value) => {
              form.changeValues({ regime: value });
              setIsOpen(false);
            }}
          />
          <Text variant="label" weight="regular" color="muted">
            {t(regimes.includes('first_home') ? 'firstHomeHint' : 'regimeHint')}
          </Text>
        </Dialog>
      )}
    </FieldCell>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACE.sm } });
