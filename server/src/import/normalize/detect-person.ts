import { normalizeText } from '@aste/domain/text';

/** Digits in a tax code may be replaced by the letters L to V, to tell apart two people with the same code. */
const TAX_CODE = /\b(?:cf)?[a-z]{3} ?[a-z]{3} ?\d[\dlmnp-v][abcdehlmprst][\dlmnp-v]{2} ?[a-z][\dlmnp-v]{3} ?[a-z]\b/i;
const BIRTH =
  /\bnat[oa](?:\/a)? (?:(?:ad?|in) (?!seguito|uso|origine|destinazione|servizio|scopo|fine|inizio|epoca)[a-z]|(?:il|\p{L}+(?: il)?(?= \d\d?[./-]\d)) \d)|\bn\. ad? [\p{L}' ]{2,30} il \d/iu;
/** A word that introduces a party, then the next two words after any initial. */
const PARTY =
  /\b(?:(?<!(?:ben[ei]|immobil[ei]|compendio|unità|fabbricato|terreno) )esecutat[oaie]|debit(?:or[ei]|ric[ei])|fallit[oa]|(?<!piazza dei )sig(?:\.r[ai]|\.na|g?\.|g\.ri|ra|nor[ai]?)?|(?<!via )coniugi|eredi(?: di)?|eredit(?:à|a') giacente(?: di)?|intestatari[oa]?|defunt[oa]|de cuius|intestat[oaie] a|propriet(?:ari[oa]?|(?<=(?<!diritt[oi] |quot[ae] )(?:di|in) propriet)(?:à|a') di))(?:(?<=\.)|:\n|[:,]?[ (]|:)(?=[ ("“]*(?:\p{L}\. ?)?([\p{L}'’]+)(?: ([\p{L}'’]+))?)/giu;
/** Words that introduce a person as often as a firm or a thing, then the next two words unless a legal form follows. */
const POSSIBLE_PARTY =
  /\b(contro|c\/|(?:danno|danni|carico|confronti|favore) di|(?:fallimento|liquidazione (?:giudiziale|controllata))(?: di)?|(?:occup|abit)at[oaie] da|(?:locat|affittat|assegnat)[oaie] ad?|in capo ad?|condutt(?:ore|rice)|inquilin[oa]|ditta(?: catastale| individuale)?|esecutat[oaie]|debit(?:ore|rice)|propriet(?:à|a'))[-–:(\s]+(?=(?:(?:de|di|del|della|la|lo) )?([\p{L}'’]+) (?:(?:de|di|del|della|la|lo) )?([\p{L}'’]+))(?![^,;:]{0,40} s\.?(?:r\.?l|p\.?a)\b)/giu;

/** A quick test that spares most texts the slower `PARTY`. */
const PARTY_HINT = /esecutat|debit|fallit|\bsig|coniugi|eredi|defunt|cuius|intestat|proprietari|(?:di|in) propriet/i;

const SURNAME_PARTICLES = new Set(['de', 'di', 'del', 'della', 'dal', 'dalla', 'da', 'la', 'lo']);
const COMMON_FIRST_NAMES = new Set(
  `alberto aldo alessandra alessandro alfredo andrea angela angelo anna antonella antonietta antonino antonio barbara
  bruno carla carlo carmela carmelo carmine caterina chiara ciro claudia claudio concetta cristina daniela daniele davide
  domenico elena elisabetta emanuele enrico fabio fabrizio federica federico filippo franca francesca francesco franco
  gabriele gabriella gaetano gennaro giacomo gianluca gianni giorgio giovanna giovanni giulia giulio giuseppe giuseppina
  laura lorenzo luca lucia luciano luigi luisa marco margherita maria mario massimo matteo maurizio mauro michele mohamed
  monica nicola paola paolo pasquale patrizia pietro raffaele renato riccardo rita roberta roberto rocco rosa rosaria
  rosario salvatore sara sergio silvia simona simone stefania stefano teresa valentina vincenzo vito vittorio`.split(
    /\s+/,
  ),
);
/** Words that follow "esecutato" in ordinary notices. In upper-case text, only they tell a sentence from a name. */
const ORDINARY_WORDS = new Set(
  `a ad ai al all alla alle che come con cui da dal dall dalla dei del dell della delle di e ed fino fra gli ha hanno i il in
  l la le lo ma ne nel nell nella non o oltre per piu presso quale quali quanto se senza si sino sono su sul sull sulla tra un
  una uno sua suo suoi sue loro stesso stessa stessi unitamente insieme nonche pari circa pro sig signor signora sigg
  esecutato esecutata esecutati debitore debitrice debitori terzi terzo altri altra altro famiglia familiari coniuge
  residente residenti risulta risultano risiede occupa abita vive comune condominio societa ditta srl spa stato
  abitazione appartamento immobile immobili bene beni lotto unita terreno fabbricato box garage cantina locale negozio villa
  piano piena nuda quota diritto diritti proprieta prezzo offerta base valore vendita asta data classe categoria catasto
  foglio dati superficie identificato censito sito sita libero occupato via viale corso largo piazza confini vedi san santa
  santo banca banco poste agenzia ente istituto tribunale giudice custode art ape conformita buono buone ottimo discreto
  privo priva composto composta costituito costituita ubicato ubicata posto posta adibito adibita dotato dotata`.split(
    /\s+/,
  ),
);

function isOrdinaryWord(word: string): boolean {
  const [key = ''] = normalizeText(word).split(' ');
  return ORDINARY_WORDS.has(key) || /(?<!^cle)mente$|zion[ei]$/.test(key);
}

function isNameWord(word: string): boolean {
  return /^\p{Lu}./u.test(word) && !isOrdinaryWord(word);
}

function isName(firstWord: string, secondWord: string): boolean {
  if (isNameWord(firstWord) || COMMON_FIRST_NAMES.has(firstWord.toLowerCase())) return true;
  if (COMMON_FIRST_NAMES.has(secondWord.toLowerCase()))
    return !/^(via|viale|corso|largo|piazza|san|santa|santo)$/i.test(firstWord);
  return /^\p{Lu}/u.test(firstWord) && SURNAME_PARTICLES.has(firstWord.toLowerCase()) && isNameWord(secondWord);
}

function isFullName(cue: string, words: string[]): boolean {
  if (!words.every(isNameWord)) return false;
  if (words.some((word) => COMMON_FIRST_NAMES.has(word.toLowerCase()))) return true;
  // Capitals prove nothing in upper-case text, or in a heading such as "Piena proprietà Capannone Industriale".
  return !/^propriet/i.test(cue) && words.every((word) => word !== word.toUpperCase());
}

/** True if `text` seems to name a person. It errs towards true, since staff review what is held. */
export function containsPersonName(text: string): boolean {
  if (TAX_CODE.test(text) || BIRTH.test(text)) return true;
  // matchAll copies its pattern, which takes longer than searching a short text.
  const possibleParties = text.search(POSSIBLE_PARTY) < 0 ? [] : text.matchAll(POSSIBLE_PARTY);
  if (possibleParties.some(([, cue = '', ...words]) => isFullName(cue, words))) return true;
  return (
    PARTY_HINT.test(text) &&
    text.matchAll(PARTY).some(([, firstWord = '', secondWord = '']) => isName(firstWord, secondWord))
  );
}
