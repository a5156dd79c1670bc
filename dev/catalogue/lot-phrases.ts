import type { DemoSubtype } from './lot-types.ts';

/** Alternatives for each part of a text. Within one, "{a|b}" stands for either a or b. No part depends on gender. */
interface LotPhrases {
  names: string;
  features: string;
  settings: string;
  details: string[];
}

const CONDITION =
  '{Lo stato di manutenzione è {buono|discreto|mediocre}|Le finiture risalgono agli anni {Sessanta|Settanta|Ottanta|Novanta}|Gli impianti sono da adeguare|Sono necessari lavori di ristrutturazione|La copertura è stata rifatta di recente|Il perito segnala tracce di umidità}.';
const HEATING =
  '{Riscaldamento {autonomo a metano|a pompa di calore|con stufa a pellet}|Serramenti in {legno|alluminio|PVC} con doppi vetri}, classe energetica {D|E|F|G|G}.';
const COMPLIANCE =
  "{La perizia rileva lievi difformità interne, sanabili a spese dell'aggiudicatario|Lo stato dei luoghi corrisponde alla planimetria catastale|I costi di regolarizzazione sono già detratti dalla stima|Non è stato reperito il certificato di agibilità}.";
const VEHICLE_ACCESS =
  "L'accesso avviene {da rampa comune|dal cortile interno|da cancello automatico|direttamente dalla strada}.";
const HEIGHT = "L'altezza interna è di {3,5|4|4,5|6|7} metri.";
const URBAN_SETTINGS =
  '{nel centro storico|in zona semicentrale|in un quartiere residenziale|in zona periferica|a pochi passi dalla piazza principale|vicino a scuole e servizi}';
const RURAL_SETTINGS =
  "{in aperta campagna|ai margini dell'abitato|a circa {due|tre|cinque} chilometri dal centro|lungo una strada vicinale}";
const INDUSTRIAL_SETTINGS =
  '{nella zona artigianale|nella zona industriale|lungo la strada provinciale|in un complesso produttivo}';
const BASEMENT_SETTINGS = `al piano {interrato|seminterrato|terra} di un condominio ${URBAN_SETTINGS}`;

export const LOT_PHRASES: Record<DemoSubtype, LotPhrases> = {
  apartment: {
    names: 'Appartamento',
    features:
      'con {balcone|cantina|terrazzo|box auto|posto auto|balcone e cantina|soffitta|doppia esposizione|due balconi|veranda}',
    settings: `al {primo|secondo|terzo|quarto} piano di {una palazzina|un condominio con ascensore|un edificio d'epoca|uno stabile senza ascensore} ${URBAN_SETTINGS}`,
    details: [
      CONDITION,
      HEATING,
      "Le spese condominiali ordinarie sono di circa {450|700|900|1.200|1.600} euro l'anno.",
      COMPLIANCE,
    ],
  },
  house: {
    names: '{Casa indipendente|Casa a schiera|Porzione di bifamiliare|Terratetto|Casa di corte}',
    features: 'con {cortile|giardino|autorimessa|orto|terrazza|taverna}',
    settings: `su {due|tre} livelli ${URBAN_SETTINGS}`,
    details: [CONDITION, HEATING, COMPLIANCE],
  },
  villa: {
    names: '{Villa|Villa unifamiliare|Villino|Villetta}',
    features: 'con {giardino|piscina|parco privato|portico e giardino|dépendance|vista panoramica}',
    settings: "{in un complesso residenziale|in posizione tranquilla|su lotto recintato|ai margini dell'abitato}",
    details: [CONDITION, HEATING, COMPLIANCE],
  },
  rural_house: {
    names: '{Casale|Rustico|Casa colonica|Casa di campagna}',
    features: '{con fienile|con corte esclusiva|da ristrutturare|in pietra|con annessi agricoli}',
    settings: RURAL_SETTINGS,
    details: ["L'acqua è fornita {dall'acquedotto comunale|da un pozzo privato}.", COMPLIANCE],
  },
  garage: {
    names: '{Box auto|Garage|Autorimessa}',
    features: 'con {porta basculante|serranda elettrica|soppalco|presa di corrente}',
    settings: BASEMENT_SETTINGS,
    details: [VEHICLE_ACCESS, COMPLIANCE],
  },
  parking_space: {
    names: 'Posto auto',
    features: '{coperto|in autorimessa comune|con accesso automatizzato}',
    settings: BASEMENT_SETTINGS,
    details: [VEHICLE_ACCESS],
  },
  cellar: {
    names: '{Cantina|Locale cantina}',
    features: 'con {finestra a bocca di lupo|soffitto a volta|impianto elettrico}',
    settings: BASEMENT_SETTINGS,
    details: ['Si raggiunge dal vano scala comune.', COMPLIANCE],
  },
  shop: {
    names: '{Negozio|Locale commerciale}',
    features: "{con due vetrine|con retrobottega|su strada|d'angolo|con canna fumaria|già adibito a bar}",
    settings: `al piano terra ${URBAN_SETTINGS}`,
    details: ['Comprende area di vendita, {ripostiglio|spogliatoio} e servizio igienico.', CONDITION, COMPLIANCE],
  },
  office: {
    names: '{Ufficio|Studio professionale|Unità direzionale}',
    features: '{con sala riunioni|con archivio|open space|con ingresso indipendente}',
    settings: `al {primo|secondo|terzo} piano ${URBAN_SETTINGS}`,
    details: ['Sono presenti {rete dati e climatizzazione|pareti mobili e controsoffitto}.', CONDITION, COMPLIANCE],
  },
  hotel: {
    names: '{Albergo|Struttura ricettiva|Residence}',
    features: 'con {ristorante|piscina|sala congressi|parcheggio privato}',
    settings: URBAN_SETTINGS,
    details: ['Arredi e attrezzature {sono|non sono} compresi nella vendita.', CONDITION, COMPLIANCE],
  },
  storage: {
    names: '{Magazzino|Deposito|Locale di deposito}',
    features: 'con {accesso carrabile|soppalco|piazzale|servizio igienico}',
    settings: INDUSTRIAL_SETTINGS,
    details: [HEIGHT, CONDITION, COMPLIANCE],
  },
  sports_ground: {
    names: '{Centro sportivo|Impianto sportivo}',
    features: 'con {campi da tennis|campi da calcetto|palestra e spogliatoi}',
    settings: RURAL_SETTINGS,
    details: ["L'area è recintata e illuminata.", CONDITION],
  },
  farmland: {
    names: '{Terreno agricolo|Fondo agricolo|Appezzamento di terreno}',
    features: '{a seminativo|con vigneto|con frutteto|a pascolo|con bosco ceduo|con pozzo}',
    settings: RURAL_SETTINGS,
    details: [
      'La giacitura è {pianeggiante|in lieve pendenza|a terrazze} e la forma {regolare|irregolare}.',
      'Si accede {da strada sterrata|dalla strada comunale|con servitù di passaggio}.',
    ],
  },
  building_plot: {
    names: '{Terreno edificabile|Area edificabile}',
    features: '{a uso residenziale|a uso produttivo|in zona di completamento|con progetto approvato}',
    settings: "{ai margini dell'abitato|in una lottizzazione recente|lungo la strada comunale}",
    details: [
      "Le opere di urbanizzazione sono {complete|da completare|a carico dell'acquirente}.",
      'Il certificato di destinazione urbanistica è allegato alla perizia.',
    ],
  },
  factory: {
    names: '{Capannone industriale|Opificio|Complesso produttivo}',
    features: 'con {uffici|piazzale di manovra|carroponte|baie di carico|cabina elettrica}',
    settings: '{nella zona industriale|lungo la strada provinciale|su lotto recintato}',
    details: ['La struttura è in {cemento armato prefabbricato|acciaio}.', HEIGHT, CONDITION, COMPLIANCE],
  },
  workshop: {
    names: '{Laboratorio artigianale|Officina}',
    features: 'con {ufficio|cortile|spazio espositivo|tettoia}',
    settings: INDUSTRIAL_SETTINGS,
    details: [HEIGHT, CONDITION, COMPLIANCE],
  },
  farm_building: {
    names: '{Fabbricato agricolo|Capannone agricolo}',
    features: 'con {stalla|fienile|ricovero attrezzi}',
    settings: RURAL_SETTINGS,
    details: [HEIGHT, CONDITION],
  },
  building: {
    names: '{Fabbricato|Porzione di fabbricato|Intero edificio|Compendio immobiliare}',
    features: '{al grezzo|da ristrutturare|in corso di costruzione|a uso misto|con area di pertinenza|in disuso}',
    settings: `su {due|tre} piani ${URBAN_SETTINGS}`,
    details: [
      'La struttura è in {muratura portante|cemento armato}.',
      'Per i lavori occorre un nuovo titolo edilizio.',
      COMPLIANCE,
    ],
  },
};
