export const ERROR_TEXTS = {
  'error.network': {
    it: 'Il server non risponde. Controlla la connessione e riprova.',
    en: 'The server does not answer. Check your connection and try again.',
  },
  'error.unknown': {
    it: 'L’operazione non è riuscita. Riprova tra poco.',
    en: 'That did not work. Try again shortly.',
  },
  'error.catalogue_busy': {
    it: 'È in corso un’importazione e la modifica non è stata salvata. Riprova tra poco.',
    en: 'An import is running, so the change was not saved. Try again shortly.',
  },
  'error.invalid_request': {
    it: 'Alcuni dati non sono validi. Controlla i campi evidenziati.',
    en: 'Some values are not valid. Check the marked fields.',
  },
  'error.unauthenticated': {
    it: 'La sessione è scaduta. Accedi in un’altra scheda e riprova: ciò che hai scritto resta qui.',
    en: 'Your session has expired. Sign in from another tab and try again: what you typed stays here.',
  },
  'error.forbidden': { it: 'Serve il ruolo di amministratore.', en: 'This needs the admin role.' },
  'error.not_found': {
    it: 'Questo elemento non esiste o è stato rimosso.',
    en: 'This item does not exist or was removed.',
  },
  'error.too_many_requests': {
    it: 'Troppi tentativi. Riprova tra un quarto d’ora.',
    en: 'Too many attempts. Try again in 15 minutes.',
  },
  'error.body_too_large': { it: 'Il file o il testo è troppo grande.', en: 'The file or text is too large.' },
  'error.invalid_credentials': {
    it: 'E-mail, password o codice errati. Ogni codice vale una sola volta.',
    en: 'Wrong e-mail, password or code. Each code works only once.',
  },
  'error.invalid_token': {
    it: 'L’invito è scaduto o è già stato usato. Chiedine uno nuovo a un amministratore.',
    en: 'This invitation has expired or was used. Ask an admin for a new one.',
  },
  'error.member_exists': { it: 'Questa persona fa già parte dello staff.', en: 'This person is already a member.' },
  'error.user_not_found': { it: 'Nessun utente ha questo indirizzo.', en: 'No user has this address.' },
  'error.request_taken': {
    it: 'Un collega ha appena preso in carico questa richiesta.',
    en: 'A colleague has just taken this request.',
  },
  'error.reply_already_sent': {
    it: 'La versione precedente era già partita. Invia di nuovo per aggiungere questa.',
    en: 'The earlier version was already sent. Send again to add this one.',
  },
  'error.account_deleted': {
    it: 'L’utente ha eliminato l’account, e con esso i messaggi.',
    en: 'The user deleted their account, and the messages with it.',
  },
  'error.edit_conflict': {
    it: 'I dati sono cambiati nel frattempo. Ricarica la pagina.',
    en: 'The data changed in the meantime. Reload the page.',
  },
  'error.lot_exists': {
    it: 'Il lotto è già stato pubblicato: lo trovi nell’elenco.',
    en: 'This lot is already published: find it in the list.',
  },
  'error.lot_deleted': {
    it: 'La riga riguarda un lotto eliminato, quindi puoi solo scartarla.',
    en: 'The row belongs to a deleted lot, so you can only discard it.',
  },
  'error.invalid_photo': { it: 'Il file non è un’immagine leggibile.', en: 'The file is not a readable image.' },
  'field.required': { it: 'Campo obbligatorio', en: 'Required' },
  'field.invalid': { it: 'Valore non valido', en: 'Not a valid value' },
  'field.too_small': { it: 'Troppo corto o troppo basso', en: 'Too short or too low' },
  'field.too_big': { it: 'Troppo lungo o troppo alto', en: 'Too long or too high' },
  'field.password_too_common': { it: 'Questa password è troppo comune', en: 'This password is too common' },
  'field.wrong_code': {
    it: 'Codice errato: scrivi quello che l’app mostra ora',
    en: 'Wrong code: type the one that the app shows now',
  },
  'field.names_person': {
    it: 'Il testo sembra nominare una persona: togli il nome',
    en: 'The text seems to name a person: remove the name',
  },
  'field.outside_town': {
    it: 'Servono latitudine e longitudine di un punto nel comune',
    en: 'Give the latitude and longitude of a point in the town',
  },
  'field.deadline_after_sale': {
    it: 'Il termine non può seguire la vendita',
    en: 'The deadline cannot follow the sale',
  },
  'field.offer_above_base': { it: 'Non può superare il prezzo base', en: 'Cannot exceed the starting price' },
  'field.day_taken': { it: 'Il lotto ha già un’asta in questo giorno', en: 'The lot already has a round on this day' },
};
