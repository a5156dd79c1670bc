import { normalizeText } from './text.ts';

/** The seats of Italy's 140 ordinary courts, spelled as the courts spell them. */
export const COURT_SEATS = `Agrigento, Alessandria, Ancona, Aosta, Arezzo, Ascoli Piceno, Asti, Avellino, Avezzano,
  Barcellona Pozzo di Gotto, Bari, Belluno, Benevento, Bergamo, Biella, Bologna, Bolzano, Brescia, Brindisi,
  Busto Arsizio, Cagliari, Caltagirone, Caltanissetta, Campobasso, Cassino, Castrovillari, Catania, Catanzaro, Chieti,
  Civitavecchia, Como, Cosenza, Cremona, Crotone, Cuneo, Enna, Fermo, Ferrara, Firenze, Foggia, Forlì, Frosinone, Gela,
  Genova, Gorizia, Grosseto, Imperia, Isernia, Ivrea, L'Aquila, La Spezia, Lagonegro, Lamezia Terme, Lanciano, Lanusei,
  Larino, Latina, Lecce, Lecco, Livorno, Locri, Lodi, Lucca, Macerata, Mantova, Marsala, Massa, Matera, Messina,
  Milano, Modena, Monza, Napoli, Napoli Nord, Nocera Inferiore, Nola, Novara, Nuoro, Oristano, Padova, Palermo, Palmi,
  Paola, Parma, Patti, Pavia, Perugia, Pesaro, Pescara, Piacenza, Pisa, Pistoia, Pordenone, Potenza, Prato, Ragusa,
  Ravenna, Reggio Calabria, Reggio Emilia, Rieti, Rimini, Roma, Rovereto, Rovigo, Salerno, Santa Maria Capua Vetere,
  Sassari, Savona, Sciacca, Siena, Siracusa, Sondrio, Spoleto, Sulmona, Taranto, Tempio Pausania, Teramo,
  Termini Imerese, Terni, Tivoli, Torino, Torre Annunziata, Trani, Trapani, Trento, Treviso, Trieste, Udine, Urbino,
  Vallo della Lucania, Varese, Vasto, Velletri, Venezia, Verbania, Vercelli, Verona, Vibo Valentia, Vicenza,
  Viterbo`.split(/,\s+/);

const SEATS_BY_KEY = new Map([
  ...COURT_SEATS.map((seat): [string, string] => [normalizeText(seat), seat]),
  ['aquila', "L'Aquila"],
  ['barcellona p g', 'Barcellona Pozzo di Gotto'],
  ['bolzano bozen', 'Bolzano'],
  ['forli cesena', 'Forlì'],
  ['massa carrara', 'Massa'],
  ['napoli nord in aversa', 'Napoli Nord'],
  ['reggio di calabria', 'Reggio Calabria'],
  ['reggio nell emilia', 'Reggio Emilia'],
  ['s maria capua vetere', 'Santa Maria Capua Vetere'],
  ['s maria c v', 'Santa Maria Capua Vetere'],
  ['santa maria c v', 'Santa Maria Capua Vetere'],
  ['spezia', 'La Spezia'],
]);

const COURT_PREFIX = /^((tribunale|trib)\b\.? ?((ordinario|civile) )?((di|della)( |$)|dell' ?)?)+/i;
const OTHER_OFFICE = /^(corte|giudice|procura|ministero)\b/i;
const LOWER_CASE_WORDS = new Set(['d', 'del', 'della', 'di', 'e', 'ex', 'in']);

function capitalizeWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/[a-zà-ù]+/g, (word) =>
      LOWER_CASE_WORDS.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1),
    );
}

/** Returns one spelling for each court, such as "Tribunale di Forlì", or "" when `text` names none. */
export function normalizeCourtName(text: string): string {
  const seat = text.replace(/[’`]/g, "'").replace(/\s+/g, ' ').trim().replace(COURT_PREFIX, '');
  const key = normalizeText(seat);
  if (key === '') return '';
  if (OTHER_OFFICE.test(seat)) return capitalizeWords(seat);
  return `Tribunale di ${SEATS_BY_KEY.get(key) ?? capitalizeWords(seat)}`;
}
