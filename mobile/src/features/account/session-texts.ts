import { defineTexts } from '../../i18n/texts.ts';

export const sessionTexts = defineTexts('sessions', {
  title: { it: 'I tuoi dispositivi', en: 'Your devices' },
  deviceName: { it: '{{client}} su {{system}}', en: '{{client}} on {{system}}' },
  unknownDevice: { it: 'Dispositivo sconosciuto', en: 'Unknown device' },
  thisDevice: { it: 'Questo dispositivo', en: 'This device' },
  lastUsed: { it: 'Ultimo uso: {{date}}', en: 'Last used {{date}}' },
  signedIn: { it: 'Accesso: {{date}}', en: 'Signed in {{date}}' },
  timeZone: { it: 'Gli orari sono in ora italiana.', en: 'Times are in Rome time.' },
  signOut: { it: 'Disconnetti', en: 'Sign out' },
  signOutDevice: { it: 'Disconnetti {{name}}', en: 'Sign out {{name}}' },
  signOutOthers: { it: 'Disconnetti tutti gli altri', en: 'Sign out all other devices' },
  confirmHint: {
    it: 'Scrivi la password per confermare. Se non riconosci un dispositivo, cambia anche la password.',
    en: 'Enter your password to confirm. If you do not recognise a device, change your password too.',
  },
  deviceSignedOut: { it: 'Dispositivo disconnesso', en: 'Device signed out' },
  othersSignedOut: { it: 'Altri dispositivi disconnessi', en: 'Other devices signed out' },
});
