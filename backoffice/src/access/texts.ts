export const ACCESS_TEXTS = {
  'access.title': { it: 'Accedi al back office', en: 'Sign in to the back office' },
  'access.signIn': { it: 'Accedi', en: 'Sign in' },
  'access.signOut': { it: 'Esci', en: 'Sign out' },
  'access.password': { it: 'Password', en: 'Password' },
  'access.currentPassword': { it: 'Password attuale', en: 'Current password' },
  'access.newPassword': { it: 'Nuova password', en: 'New password' },
  'access.passwordHint': {
    it: 'Almeno 8 caratteri. Meglio una frase.',
    en: 'At least 8 characters. A phrase works best.',
  },
  'access.code': { it: 'Codice di verifica', en: 'Verification code' },
  'access.codeHint': {
    it: 'Le 6 cifre della tua app, o un codice di recupero',
    en: 'The 6 digits from your app, or a recovery code',
  },
  'access.lostAccess': {
    it: 'Hai perso l’accesso? Un amministratore può reimpostarlo.',
    en: 'Lost your access? An admin can reset it.',
  },
  'access.invitationTitle': { it: 'Attiva il tuo accesso', en: 'Set up your access' },
  'access.scan': {
    it: 'Inquadra il codice con un’app di autenticazione, poi scrivi le 6 cifre che mostra per %{email}.',
    en: 'Scan the code with an authenticator app, then type the 6 digits that it shows for %{email}.',
  },
  'access.qrCode': { it: 'Codice QR per l’app di autenticazione', en: 'QR code for the authenticator app' },
  'access.manualKey': { it: 'Oppure inserisci questa chiave', en: 'Or enter this key' },
  'access.activate': { it: 'Attiva', en: 'Activate' },
  'access.recoveryCodes': { it: 'Codici di recupero', en: 'Recovery codes' },
  'access.recoveryHint': {
    it: 'Conservali in un posto sicuro: non li rivedrai. Se perdi il telefono, ognuno vale per un accesso.',
    en: 'Keep them somewhere safe: you will not see them again. If you lose your phone, each is good for one sign-in.',
  },
  'access.codesSaved': { it: 'Li ho salvati', en: 'I have saved them' },
  'access.profile': { it: 'Il tuo accesso', en: 'Your access' },
  'access.renew': { it: 'Password e codici di recupero', en: 'Password and recovery codes' },
  'access.renewHint': {
    it: 'Codici di recupero rimasti: %{count}. Salvando ne ricevi di nuovi e chiudi le altre sessioni.',
    en: 'Recovery codes left: %{count}. Saving gives you new ones and ends your other sessions.',
  },
};
