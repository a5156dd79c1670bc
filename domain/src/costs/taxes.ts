import { applyRate } from './cents.ts';
import { RATES } from './rates.ts';
import { canChargeVat, isHomeRegime, type TaxRegime } from './tax-regime.ts';

export interface TaxAssumptions {
  regime: TaxRegime;
  /** The home is in cadastral class A/1, A/8 or A/9. */
  isLuxury: boolean;
  hasVat: boolean;
  /** When known, the buyer of a home asks for prezzo-valore. */
  cadastralIncomeCents: number | null;
}

export interface PurchaseTaxes {
  basis: 'price' | 'cadastral_value' | 'vat';
  /** The rate of the registration tax or of VAT, in basis points. */
  rate: number;
  /** Includes the mortgage, cadastral and fixed taxes. */
  totalCents: number;
}

function hasFirstHomeRelief({ regime, isLuxury }: TaxAssumptions): boolean {
  return regime === 'first_home' && !isLuxury;
}

function roundToEuro(cents: number): number {
  return Math.round(cents / 100) * 100;
}

function getRegistrationRate(assumptions: TaxAssumptions): number {
  if (hasFirstHomeRelief(assumptions)) return RATES.registration.firstHomeRate;
  return assumptions.regime === 'farmland' ? RATES.registration.farmlandRate : RATES.registration.standardRate;
}

function getTaxableCents(priceCents: number, assumptions: TaxAssumptions): number {
  const { regime, cadastralIncomeCents } = assumptions;
  // A building with a cadastral income of zero has no cadastral value to be taxed on.
  if (!isHomeRegime(regime) || !cadastralIncomeCents) return priceCents;
  const multiplier = RATES.cadastralMultiplier[hasFirstHomeRelief(assumptions) ? 'firstHome' : 'otherHome'];
  return Math.min(priceCents, cadastralIncomeCents * multiplier);
}

function calculateRegistrationTaxes(priceCents: number, assumptions: TaxAssumptions): PurchaseTaxes {
  const rate = getRegistrationRate(assumptions);
  const taxableCents = getTaxableCents(priceCents, assumptions);
  const registrationCents = Math.max(applyRate(taxableCents, rate, roundToEuro), RATES.registration.minimumCents);
  return {
    basis: taxableCents < priceCents ? 'cadastral_value' : 'price',
    rate,
    totalCents: registrationCents + RATES.landRegistryCents,
  };
}

function getVatRate({ regime, isLuxury }: TaxAssumptions): number {
  if (!isHomeRegime(regime) || isLuxury) return RATES.vat.standardRate;
  return regime === 'first_home' ? RATES.vat.firstHomeRate : RATES.vat.otherHomeRate;
}

function calculateVatTaxes(priceCents: number, assumptions: TaxAssumptions): PurchaseTaxes {
  const { fixedTaxCents, businessMortgageTaxRate, businessCadastralTaxRate } = RATES.vat;
  const isProportional = assumptions.regime === 'business' || assumptions.regime === 'annex';
  function calculateRegistryTax(businessRate: number): number {
    return isProportional ? Math.max(applyRate(priceCents, businessRate), fixedTaxCents) : fixedTaxCents;
  }

  const rate = getVatRate(assumptions);
  const registryCents = calculateRegistryTax(businessMortgageTaxRate) + calculateRegistryTax(businessCadastralTaxRate);
  return { basis: 'vat', rate, totalCents: applyRate(priceCents, rate) + fixedTaxCents + registryCents };
}

export function calculatePurchaseTaxes(priceCents: number, assumptions: TaxAssumptions): PurchaseTaxes {
  return assumptions.hasVat && canChargeVat(assumptions.regime)
    ? calculateVatTaxes(priceCents, assumptions)
    : calculateRegistrationTaxes(priceCents, assumptions);
}

export function calculateLoanTax(loanCents: number, assumptions: TaxAssumptions): number {
  const isResidential = isHomeRegime(assumptions.regime) || assumptions.regime === 'annex';
  const hasHigherRate = isResidential && !hasFirstHomeRelief(assumptions);
  return applyRate(loanCents, hasHigherRate ? RATES.loanTax.otherHomeRate : RATES.loanTax.standardRate);
}
