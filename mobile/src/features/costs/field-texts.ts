import { defineTexts } from '../../i18n/texts.ts';

export const fieldTexts = defineTexts('costFields', {
  offer: { it: 'La tua offerta', en: 'Your offer' },
  cash: { it: 'I tuoi contanti', en: 'Your cash' },
  loan: { it: 'Mutuo', en: 'Mortgage' },
  reserve: { it: 'Da tenere da parte', en: 'To keep aside' },
  interestPercent: { it: 'Tasso annuo', en: 'Annual rate' },
  loanYears: { it: 'Durata in anni', en: 'Term in years' },
  cadastralIncome: { it: 'Rendita catastale', en: 'Cadastral income' },
  notary: { it: 'Notaio', en: 'Notary' },
  bank: { it: 'Banca', en: 'Bank' },
  arrears: { it: 'Arretrati', en: 'Arrears' },
  works: { it: 'Lavori', en: 'Works' },
  other: { it: 'Altre spese', en: 'Other costs' },
  amountInvalid: { it: 'Scrivi un importo come 12.500', en: 'Enter an amount such as 12,500' },
  interestPercentInvalid: { it: 'Da 0 a 20, come 3,25', en: 'From 0 to 20, such as 3.25' },
  loanYearsInvalid: { it: 'Da 1 a 40 anni', en: 'From 1 to 40 years' },
  fixFields: { it: 'Per vedere il calcolo correggi: {{fields}}', en: 'To see the result, correct: {{fields}}' },
  unknown: { it: 'Non so', en: 'Unknown' },

  regime: { it: 'Acquisti come', en: 'Buying as' },
  first_home: { it: 'Prima casa', en: 'First home' },
  other_home: { it: 'Seconda casa', en: 'Second home' },
  annex: { it: 'Box o cantina', en: 'Garage or cellar' },
  business: { it: 'Non abitativo', en: 'Non-residential' },
  farmland: { it: 'Terreno agricolo', en: 'Farmland' },
  building_plot: { it: 'Terreno edificabile', en: 'Building plot' },
  firstHomeHint: {
    it: 'La prima casa paga meno imposte. Di norma devi avere o portare la residenza nel comune, e non avere già un’altra casa lì o una comprata con l’agevolazione.',
    en: 'A first home pays less tax. As a rule you must live in or move to the town, and own no other home there and none bought with this relief.',
  },
  regimeHint: {
    it: 'La perizia indica la destinazione del lotto.',
    en: 'The appraisal states what the lot may be used for.',
  },

  assumptions: { it: 'Ipotesi del calcolo', en: 'Assumptions' },
  editAssumptions: { it: 'Modifica le ipotesi', en: 'Change the assumptions' },
  done: { it: 'Fatto', en: 'Done' },
  hasVat: { it: 'Vendita soggetta a IVA', en: 'VAT applies to this sale' },
  hasVatHint: {
    it: 'Lo dice l’avviso, di solito se vende un’impresa.',
    en: 'The notice says so, usually when a company sells.',
  },
  isLuxury: { it: 'Abitazione di lusso', en: 'Luxury home' },
  isLuxuryHint: {
    it: 'Categoria A/1, A/8 o A/9: niente agevolazione prima casa.',
    en: 'Class A/1, A/8 or A/9: no first-home relief.',
  },
  cadastralIncomeHint: {
    it: 'È nella perizia. Se compri come privato puoi chiedere il prezzo-valore: paghi le imposte sul valore catastale, quando è più basso del prezzo.',
    en: 'It is in the appraisal. A private buyer may ask for prezzo-valore: taxes on the cadastral value, when that is below the price.',
  },
  ownCosts: { it: 'Le tue spese', en: 'Your own costs' },
  ownCostsHint: {
    it: 'Gli arretrati sono le spese condominiali non pagate di quest’anno e del precedente: spettano a chi compra.',
    en: 'Arrears are the unpaid condominium charges of this year and the last. The buyer owes them.',
  },

  estimateDate: { it: 'Stima con le aliquote di {{month}}.', en: 'An estimate at the rates of {{month}}.' },
  assumesNoVat: {
    it: 'Senza IVA: se l’avviso la prevede, il costo sale.',
    en: 'Without VAT: if the notice charges it, the cost rises.',
  },
  assumesNoLuxury: { it: 'Vale per case non di lusso.', en: 'It assumes that this is not a luxury home.' },
  excluded: { it: 'Esclusi perché non noti: {{costs}}.', en: 'Unknown, so not included: {{costs}}.' },
  noticePrevails: {
    it: 'Date in ora italiana. Fa fede l’avviso di vendita.',
    en: 'Dates are in Rome time. The sale notice prevails.',
  },
});
