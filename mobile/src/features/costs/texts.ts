import { defineTexts } from '../../i18n/texts.ts';

export const costTexts = defineTexts('costs', {
  title: { it: 'Calcola i costi', en: 'Work out the costs' },
  trueCost: { it: 'Quanto costa', en: 'True cost' },
  highestOffer: { it: 'Offerta massima', en: 'Highest offer' },
  closed: { it: 'Per questa asta non si può più offrire', en: 'This round takes no more offers' },
  closedHint: {
    it: 'Se hai già offerto, le date successive restano valide.',
    en: 'If you have made an offer, the later dates still apply.',
  },
  unscheduledHint: {
    it: 'Date e importi valgono solo come riferimento.',
    en: 'Dates and amounts are for reference only.',
  },

  yourOffer: { it: 'La tua offerta', en: 'Your offer' },
  minimum: { it: 'Minima', en: 'Minimum' },
  estimatedMinimum: { it: 'Minima stimata', en: 'Estimated minimum' },
  base: { it: 'Base', en: 'Starting price' },
  appraisal: { it: 'Stima', en: 'Appraisal' },
  scaleEnd: { it: 'Base +50%', en: 'Start +50%' },
  notAvailable: { it: 'n.d.', en: 'n/a' },

  loan: { it: 'Mutuo', en: 'Mortgage' },
  ownShare: { it: 'Tua quota', en: 'Your share' },
  charges: { it: 'Imposte e spese', en: 'Taxes and fees' },
  offeredPrice: { it: 'Prezzo offerto', en: 'Price offered' },
  taxes: { it: 'Imposte sull’acquisto', en: 'Purchase taxes' },
  taxesOn_price: {
    it: 'Registro {{percent}}% (minimo {{minimum}}) e imposte fisse',
    en: '{{percent}}% registration ({{minimum}} at least) and fixed taxes',
  },
  taxesOn_cadastral_value: {
    it: 'Prezzo-valore: {{percent}}% del valore catastale (minimo {{minimum}}) e imposte fisse',
    en: 'Prezzo-valore: {{percent}}% of the cadastral value ({{minimum}} at least) and fixed taxes',
  },
  taxesOn_vat: {
    it: 'IVA {{percent}}%, registro, ipotecaria e catastale',
    en: '{{percent}}% VAT, registration and land registry taxes',
  },
  delegateFee: { it: 'Compenso del delegato', en: "Delegate's fee" },
  delegateFeeHint: { it: 'Cura la vendita per conto del giudice', en: 'Runs the sale for the judge' },
  loanTax: { it: 'Imposta sul mutuo', en: 'Tax on the mortgage' },
  stamp: { it: 'Bollo sull’offerta', en: 'Stamp duty on the offer' },
  total: { it: 'Costo totale stimato', en: 'Estimated total cost' },

  cashNeeded: { it: 'Contanti necessari', en: 'Cash needed' },
  byDeadline: { it: 'Termine offerte: {{date}}', en: 'By {{date}}' },
  byUnknownDeadline: { it: 'Entro il termine dell’avviso', en: "By the notice's deadline" },
  depositHint: {
    it: 'Cauzione di {{amount}} e bollo. L’avviso può chiedere di più.',
    en: 'Deposit of {{amount}} and stamp duty. The notice may ask for more.',
  },
  byBalanceDay: { it: 'Se vinci, termine massimo: {{date}}', en: 'If you win, {{date}} at the latest' },
  balanceHint: {
    it: 'Resto della tua quota, imposte e spese. L’ordinanza può dare meno tempo.',
    en: 'The rest of your share, taxes and fees. The order may give less time.',
  },
  instalment_one: { it: 'Rata al {{percent}}% per 1 anno', en: 'Instalment at {{percent}}% over 1 year' },
  instalment_other: {
    it: 'Rata al {{percent}}% per {{count, grouped}} anni',
    en: 'Instalment at {{percent}}% over {{count, grouped}} years',
  },
  perMonth: { it: '{{amount}} al mese', en: '{{amount}} a month' },

  enterBudget: { it: 'Parti dai tuoi contanti', en: 'Start with your cash' },
  enterBudgetHint: {
    it: 'Trovi l’offerta più alta che copre anche imposte e spese. Contanti e mutuo restano su questo dispositivo.',
    en: 'You get the highest offer that also covers taxes and fees. Your cash and mortgage stay on this device.',
  },
  outOfReach: { it: 'Questo lotto è fuori portata', en: 'This lot is out of reach' },
  outOfReachHint: {
    it: 'Per offrire {{offer}} servono almeno {{cash}} in contanti: ti mancano {{shortfall}}.',
    en: 'An offer of {{offer}} needs at least {{cash}} in cash: you are {{shortfall}} short.',
  },
  unknownMinimumHint: {
    it: 'Controlla se l’avviso ammette offerte più basse.',
    en: 'Check whether the notice allows less.',
  },
  canOffer: { it: 'Con il tuo budget puoi offrire fino a', en: 'With your budget you can offer up to' },
  atBase: { it: 'Pari al prezzo base', en: 'Equal to the starting price' },
  belowBase: { it: 'Sotto il prezzo base: può essere rifiutata', en: 'Below the starting price: it may be refused' },
  aboveBase: { it: '{{amount}} sopra il prezzo base', en: '{{amount}} above the starting price' },
  raises_one: {
    it: '1 rilancio da {{amount}} sopra il prezzo base',
    en: '1 raise of {{amount}} above the starting price',
  },
  raises_other: {
    it: '{{count, grouped}} rilanci da {{amount}} sopra il prezzo base',
    en: '{{count, grouped}} raises of {{amount}} above the starting price',
  },
  funds: { it: 'Contanti più mutuo', en: 'Cash plus mortgage' },
  unusedLoan: { it: 'Mutuo non utilizzabile', en: 'Mortgage you cannot use' },
  unusedLoanHint: {
    it: 'Il mutuo non copre cauzione, imposte e spese',
    en: 'It does not cover the deposit, taxes or fees',
  },
  reserve: { it: 'Da tenere da parte', en: 'To keep aside' },
  rounding: { it: 'Arrotondamento', en: 'Rounding down' },
  saveLimit: { it: 'Salva questo limite', en: 'Save this limit' },
  limitSaved: { it: 'Limite salvato nel tuo piano', en: 'Limit saved in your plan' },
});
