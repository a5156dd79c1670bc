/** Every legal figure behind an estimate. Amounts are in cents, and rates in basis points (100 is 1%). */
export const RATES = {
  /** The month whose law the table reflects. The app shows it beside each estimate. */
  asOfMonth: '2026-11',

  minimumOfferRate: 7500,
  depositRate: 1000,
  offerStampCents: 16_00,
  maxBalanceDays: 120,

  /** The share of the base that must remain after a round with no offers. */
  nextBase: { rate: 7500, lateRate: 5000, firstLateRound: 4, firstLateInsolvencyRound: 3 },

  registration: { firstHomeRate: 200, standardRate: 900, farmlandRate: 1500, minimumCents: 1000_00 },
  /** The mortgage tax and the cadastral tax that accompany the registration tax. */
  landRegistryCents: 100_00,
  /** Prezzo-valore: the factors that turn cadastral income into a taxable value. */
  cadastralMultiplier: { firstHome: 115.5, otherHome: 126 },

  vat: {
    firstHomeRate: 400,
    otherHomeRate: 1000,
    standardRate: 2200,
    /** Each of the registration, mortgage and cadastral taxes. It is also the minimum of a proportional one. */
    fixedTaxCents: 200_00,
    businessMortgageTaxRate: 300,
    businessCadastralTaxRate: 100,
  },

  delegateFee: {
    brackets: [
      { maxPriceCents: 100_000_00, feeCents: 550_00 },
      { maxPriceCents: 500_000_00, feeCents: 825_00 },
    ],
    topFeeCents: 1100_00,
    pensionRate: 400,
  },

  loanTax: { standardRate: 25, otherHomeRate: 200 },
} as const;
