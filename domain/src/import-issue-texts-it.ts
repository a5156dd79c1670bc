import type { ENGLISH_ISSUE_TEXTS } from './import-issue-texts-en.ts';

export const ITALIAN_ISSUE_TEXTS: typeof ENGLISH_ISSUE_TEXTS = {
  file_unreadable: 'Impossibile leggere il file ({{cause}})',
  file_too_large:
    'Il file supera il limite di {{limit_mb}} MB per questo formato; dividilo o salvalo come CSV, se non lo è già',
  too_many_rows: 'Il caricamento supera il limite di {{limit}} righe; dividilo',
  row_too_long: 'La riga supera 1 MB; controlla che le virgolette siano chiuse',
  unsupported_format: 'I file {{extension}} non sono supportati; salvalo come XLSX, CSV, JSON o JSON Lines',
  unknown_encoding: 'Codifica "{{encoding}}" sconosciuta; usa un nome come utf-8, windows-1252 o utf-16le',
  invalid_encoding:
    'Il file non è un testo {{encoding}} valido. Imposta la codifica (--encoding, o nella fonte): Excel di solito salva i CSV in windows-1252 e il "Testo Unicode" in utf-16le',
  invalid_workbook: 'Il file non è una cartella XLSX leggibile; può essere incompleto o protetto da password',
  invalid_json: 'Sintassi JSON non valida, come una virgola finale, un commento, NaN o un testo incompleto',
  no_listings: 'Il JSON non contiene un elenco di annunci: serve un elenco di oggetti, da solo o sotto una sola chiave',
  empty_file: 'Il file non ha righe',
  missing_columns:
    'Mancano colonne obbligatorie: {{fields}}. Rinomina le intestazioni o salva una mappatura per la fonte',
  duplicate_column: 'Due colonne si chiamano "{{header}}"; rinominane o eliminane una',
  month_first_dates: 'Le date hanno il mese prima del giorno; scrivile come 31/01/2028 o 2028-01-31',
  three_decimal_prices:
    'Il separatore può indicare le migliaia o, come nella riga {{other_row}}, i decimali; scrivi i prezzi con due decimali al massimo',
  truncated_file:
    'L’ultima riga è malformata, quindi il caricamento completo sembra interrotto. Se il file è integro, usa --confirm',
  missing_pages:
    'Il caricamento completo ha {{page_count}} pagine su {{total_page_count}} di una risposta del PVP. Aggiungi le altre o usa --confirm',
  too_many_missing:
    'Nel caricamento completo mancano {{missing_count}} aste in programma su {{upcoming_count}}. Se il file è integro, usa --confirm',
  location_unreachable: 'Impossibile leggere la cartella o l’indirizzo della fonte ({{cause}})',
  no_new_file: 'Non è arrivato nessun file nuovo',
  nothing_loaded: 'I file non hanno righe utilizzabili',
  unexpected_error: 'L’importazione si è fermata per un errore imprevisto ({{cause}})',

  missing_value: 'Manca il valore',
  invalid_value: 'Valore illeggibile {{value}}',
  invalid_date: 'Data illeggibile {{value}} (scrivi una sola data, dal giorno: 14/03/2028 o 14/03/2028 10:30)',
  invalid_time: 'Ora illeggibile {{value}} (scrivila come 10:30)',
  invalid_amount: 'Importo illeggibile {{value}} (scrivi un solo importo in euro, in cifre: 121.500,50)',
  invalid_area: 'Superficie illeggibile {{value}} (scrivi una sola superficie: 74,5 mq o ha 2.05.30)',
  invalid_url: 'Link illeggibile {{value}} (il testo della cella deve essere l’indirizzo intero, da https://)',
  impossible_year: 'L’anno {{year}} è impossibile',
  unknown_town: 'Nessun comune italiano ha questo nome',
  no_town_in_address: 'Manca il comune, e l’indirizzo non termina con un comune, come in "Via Po 3, Rho (MI)"',
  town_outside_province: 'Il comune è {{towns}}, che non è nella provincia indicata',
  ambiguous_town: 'Il nome corrisponde a più comuni: {{towns}}. Aggiungi la provincia',
  malformed_quotes: 'Virgolette fuori posto o mai chiuse',
  cell_count_mismatch:
    'La riga ha {{cell_count}} celle e l’intestazione {{column_count}}; è incompleta, o un valore contiene il separatore senza virgolette',
  not_an_object: 'Serve un oggetto JSON',
  id_reused: 'La riga {{other_row}} ha lo stesso codice e un altro comune o numero di lotto',

  names_person: 'Il testo di questo lotto a {{town}} sembra nominare una persona',
  base_below_minimum_offer: 'Il prezzo base {{base}} è meno della metà dell’offerta minima {{minimum_offer}}',
  base_below_appraisal: 'Il prezzo base {{base}} è meno di un centesimo del valore di stima {{appraisal}}',

  unknown_columns: 'Colonne ignorate: {{headers}}',
  sheet_ignored: 'Il foglio è stato ignorato perché mancano queste colonne: {{fields}}',
  already_imported: 'Il file era già stato caricato, quindi le sue righe non sovrascrivono nulla',
  invalid_link: 'È stato scartato un link che non è un indirizzo http o https',
  coordinates_swapped: 'Latitudine e longitudine erano invertite e sono state corrette',
  coordinates_outside_town: 'Le coordinate sono lontane da {{town}}; il lotto è collocato al centro del comune',
  minimum_offer_dropped: 'L’offerta minima {{minimum_offer}} supera il prezzo base {{base}} ed è stata scartata',
  implausible_area: 'Un appartamento di {{area}} m² è inverosimile, quindi la superficie è stata scartata',
  deadline_dropped: 'Il termine delle offerte è successivo alla vendita ed è stato scartato',
  text_truncated: 'Il testo è stato accorciato a {{limit}} caratteri',
  conflicting_deadlines:
    'La riga {{other_row}} ha lo stesso codice e un altro termine delle offerte; vale il più vicino',
  conflicting_values: 'La riga {{other_row}} ha lo stesso codice e un altro valore; vale quello di questa riga',
  corrected_date_kept:
    'La fonte sposta la vendita di {{id}} al {{day}}, ma resta la data corretta dallo staff; controlla l’avviso',
  warnings_omitted: 'Altri {{count}} avvisi degli stessi tipi non sono elencati',
};
