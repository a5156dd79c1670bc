import { EXTRA_COSTS } from '@aste/domain/costs/estimate';
import { RATES } from '@aste/domain/costs/rates';
import { canChargeVat, isHomeRegime } from '@aste/domain/costs/tax-regime';
import SlidersIcon from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Text } from '../../ui/text.tsx';
import { AmountInput } from './amount-input.tsx';
import { fieldTexts } from './field-texts.ts';
import type { CostForm } from './use-cost-form.ts';

/** Names the date of the rates and each default that could understate the cost, and lets the user change them. */
export function Assumptions({ form }: { form: CostForm }): ReactNode {
  const { t, language } = useTexts(fieldTexts);
  const [isOpen, setIsOpen] = useState(false);
  const { regime, hasVat, isLuxury } = form.assumptions;
  const month = new Date(`${RATES.asOfMonth}-15`).toLocaleDateString(language, { month: 'long', year: 'numeric' });
  const doesLuxuryMatter = regime === 'first_home' || (regime === 'other_home' && hasVat);
  const sentences = [
    t('estimateDate', { month }),
    canChargeVat(regime) && !hasVat && t('assumesNoVat'),
    doesLuxuryMatter && !isLuxury && t('assumesNoLuxury'),
    t('noticePrevails'),
  ];

  return (
    <>
      <Hint>{sentences.filter(Boolean).join(' ')}</Hint>
      <Button label={t('editAssumptions')} variant="outlined" icon={SlidersIcon} onPress={() => setIsOpen(true)} />
      {isOpen && <AssumptionsDialog form={form} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function AssumptionsDialog({ form, onClose }: { form: CostForm; onClose: () => void }) {
  const { t } = useTexts(fieldTexts);
  const { regime } = form.assumptions;

  function renderSwitch(field: 'hasVat' | 'isLuxury') {
    return (
      <SwitchRow
        label={t(field)}
        hint={t(`${field}Hint`)}
        isOn={form.assumptions[field]}
        onChange={(isOn) => form.changeValues({ [field]: isOn })}
      />
    );
  }

  return (
    <Dialog title={t('assumptions')} onClose={onClose}>
      {canChargeVat(regime) && renderSwitch('hasVat')}
      {isHomeRegime(regime) && renderSwitch('isLuxury')}
      {form.assumptionFields.includes('cadastralIncome') && (
        <>
          <View style={layoutStyles.grid}>
            <AmountInput form={form} field="cadastralIncome" placeholder={t('unknown')} />
          </View>
          <Hint>{t('cadastralIncomeHint')}</Hint>
        </>
      )}
      <Section isCompact title={t('ownCosts')}>
        <View style={layoutStyles.grid}>
          {EXTRA_COSTS.map((field) => (
            <AmountInput key={field} form={form} field={field} placeholder={t('unknown')} />
          ))}
        </View>
        <Hint>{t('ownCostsHint')}</Hint>
      </Section>
      <Section isCompact title={t('loan')}>
        <View style={layoutStyles.grid}>
          <AmountInput form={form} field="interestPercent" unit="%" />
          <AmountInput form={form} field="loanYears" unit={null} />
        </View>
      </Section>
      <Button label={t('done')} onPress={onClose} />
    </Dialog>
  );
}

function Hint({ children }: { children: string }) {
  return (
    <Text variant="label" weight="regular" color="muted">
      {children}
    </Text>
  );
}
