import { normalizeText } from '@aste/domain/text';

/** Digits in a tax code may be replaced by the letters L to V, to tell apart two people with the same code. */
const TAX_CODE = /\b[a-z]{3} ?[a-z]{3} ?\d[\dlmnp-v][abcdehlmprst][\dlmnp-v]{2} ?[a-z][\dlmnp-v]{3} ?[a-z]\b/i;
const BIRTH = /\bnat[oa] (?:(?:ad?|in) (?!seguito|uso|origine|destinazione|servizio|scopo)[a-z]|il \d)/i;
/** A word that introduces a party, then the next two words after any initial. */
const PARTY =
  /\b(?:(?<!(?:ben[ei]|immobil[ei]|compendio|unità|fabbricato|terreno) )esecutat[oaie]|debit(?:or[ei]|ric[ei])|fallit[oa]|(?<!piazza dei )sig(?:\.r[ai]|\.na|g?\.|g\.ri|ra|nor[ai]?)?|coniugi|eredi(?: di)?|defunt[oa]|de cuius|intestat[oaie] a|propriet(?:ari[oa]|(?<=(?<!diritt[oi] |quot[ae] )(?:di|in) propriet)(?:à|a') di))(?:(?<=\.)|[:,]?[ (]|:)(?=[ ("“]*(?:\p{L}\. ?)?([\p{L}'’]+)(?: ([\p{L}'’]+))?)/giu;

/** A quick test that spares most texts the slower pattern above. */
const PARTY_HINT = /esecutat|debit|fallit|\bsig|coniugi|eredi|defunt|cuius|intestat|proprietari|(?:di|in) propriet/i;

const SURNAME_PARTICLES = new Set(['de', 'di', 'del', 'della', 'dal', 'dalla', 'da', 'la', 'lo']);
const COMMON_FIRST_NAMES = new Set(
  `alessandro andrea angela angelo anna antonio carlo carmela francesca francesco franco giovanna giovanni giulia giuseppe
  giuseppina laura luca lucia luigi marco maria mario michele paola paolo pietro roberto salvatore stefano teresa vincenzo`.split(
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
  foglio dati superficie identificato censito sito sita libero occupato via piazza confini vedi`.split(/\s+/),
);

function isOrdinaryWord(word: string): boolean {
  const [key = ''] = normalizeText(word).split(' ');
  return ORDINARY_WORDS.has(key) || key.endsWith('mente');
}

function isNameWord(word: string): boolean {
  return /^\p{Lu}./u.test(word) && !isOrdinaryWord(word);
}

function isName(firstWord: string, secondWord: string): boolean {
  if (isNameWord(firstWord) || COMMON_FIRST_NAMES.has(firstWord.toLowerCase())) return true;
  if (COMMON_FIRST_NAMES.has(secondWord.toLowerCase())) return !/^(via|piazza)$/i.test(firstWord);
  return /^\p{Lu}/u.test(firstWord) && SURNAME_PARTICLES.has(firstWord.toLowerCase()) && isNameWord(secondWord);
}

/** True if `text` seems to name a person. It errs towards true, since staff review what is held. */
export function namesPerson(text: string): boolean {
  if (TAX_CODE.test(text) || BIRTH.test(text)) return true;
  return (
    PARTY_HINT.test(text) &&
    text.matchAll(PARTY).some(([, firstWord = '', secondWord = '']) => isName(firstWord, secondWord))
  );
}
