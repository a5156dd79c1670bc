import { defineTexts } from '../../i18n/texts.ts';

export const privacyTexts = defineTexts('privacy', {
  title: { it: 'Informativa sulla privacy', en: 'Privacy notice' },
  summary: {
    it: 'Puoi cercare senza un account. Non mostriamo pubblicità, non ti profiliamo e non vendiamo i tuoi dati.',
    en: 'You can search without an account. We show no advertising, build no profile of you and do not sell your data.',
  },
  controller: { it: 'Titolare del trattamento', en: 'Data controller' },
  data: { it: 'Quali dati trattiamo', en: 'What we hold' },
  dataText: {
    it: 'Per un account servono e-mail e password, di cui conserviamo solo un’impronta non reversibile. Registriamo la lingua, gli avvisi inviati e, per ogni accesso, il tipo di browser e di sistema, l’inizio e l’ultimo uso. Il resto lo scegli tu: telefono, preferiti con note, prezzi e piano, ricerche salvate e messaggi agli specialisti. Il server riceve anche il tuo indirizzo IP: i registri di sicurezza annotano accessi e richieste rifiutate con un codice ricavato da esso e con l’identificativo dell’account.',
    en: 'An account needs an e-mail address and a password, of which we keep only an irreversible hash. We record your language, the alerts we send and, for each sign-in, the kind of browser and system, its start and its last use. The rest is your choice: a phone number, favourites with notes, prices and a plan, saved searches, and messages to our specialists. The server also receives your IP address: security logs record sign-ins and refused requests with a code derived from it and the id of the account.',
  },
  purposes: { it: 'Perché li usiamo', en: 'Why we use it' },
  purposesText: {
    it: 'Per darti il servizio che chiedi: tenere ciò che salvi, inviarti gli avvisi su ricerche e preferiti e risponderti (art. 6.1.b del GDPR). L’indirizzo IP serve solo a limitare gli abusi, per nostro legittimo interesse (art. 6.1.f). Non prendiamo decisioni automatizzate su di te.',
    en: 'To provide the service that you ask for: keeping what you save, sending alerts about searches and favourites, and answering you (GDPR article 6(1)(b)). Your IP address serves only to limit abuse, in our legitimate interest (article 6(1)(f)). We make no automated decisions about you.',
  },
  recipients: { it: 'Chi può vederli', en: 'Who can see it' },
  recipientsText: {
    it: 'Il nostro personale autorizzato, e i fornitori che ospitano il servizio e recapitano le e-mail per nostro conto. Chi fornisce la mappa (Google, nell’app per telefono) o ospita le foto di un annuncio riceve il tuo indirizzo IP quando le carichi, e può trattarlo fuori dall’Unione europea secondo la propria informativa. Se attivi il calendario dei preferiti, chi ne ha il link vede quelle aste finché non lo revochi.',
    en: 'Our authorised staff, and the suppliers that host the service and deliver e-mail on our behalf. Whoever provides the map (Google, in the phone app) or hosts the photos of a listing receives your IP address when you load them, and may process it outside the European Union under their own notice. If you turn on the favourites calendar, anyone with its link sees those auctions until you revoke it.',
  },
  retention: { it: 'Per quanto tempo', en: 'How long we keep it' },
  retentionText: {
    it: 'Finché hai un account; il registro degli avvisi per 90 giorni; note, prezzi e piano di un preferito rimosso per 7 giorni, così puoi ripensarci. Quando elimini l’account cancelliamo subito i tuoi dati. Delle richieste restano solo data, stato e immobile, senza legami con te.',
    en: 'As long as you have an account; the alert log for 90 days; the note, prices and plan of a removed favourite for 7 days, so that you can change your mind. When you delete the account we erase your data at once. Of your requests only the date, status and property remain, with no link to you.',
  },
  device: { it: 'Sul tuo dispositivo', en: 'On your device' },
  deviceText: {
    it: 'Per funzionare offline l’app conserva profilo, preferiti, ricerche, richieste e gli ultimi 200 annunci aperti, e li cancella quando esci. Nel browser usiamo un solo cookie tecnico, che mantiene l’accesso. La posizione, se la consenti, centra la mappa: a noi arriva solo l’area inquadrata. Al calendario aggiungiamo solo gli eventi che scegli.',
    en: 'To work offline the app keeps your profile, favourites, searches, requests and the last 200 listings that you opened, and erases them when you sign out. In a browser we use one technical cookie, which keeps you signed in. Your location, if you allow it, centres the map: we receive only the area in view. We add to your calendar only the events that you choose.',
  },
  rights: { it: 'I tuoi diritti', en: 'Your rights' },
  rightsText: {
    it: 'Da Account puoi scaricare i tuoi dati o eliminarli, e ogni avviso ha un link per disattivarlo. Per correggerli, limitarne l’uso o opporti scrivi al titolare. Puoi anche presentare reclamo al Garante per la protezione dei dati personali (garanteprivacy.it).',
    en: 'Under Account you can export or delete your data, and every alert has a link that turns it off. To correct your data, restrict its use or object, write to the controller. You can also complain to the Garante per la protezione dei dati personali (garanteprivacy.it).',
  },
  manageData: { it: 'Gestisci i tuoi dati', en: 'Manage your data' },
});
