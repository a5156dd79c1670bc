import { defineTexts } from '../i18n/texts.ts';

export const formTexts = defineTexts('forms', {
  email: { it: 'E-mail', en: 'E-mail' },
  emailInvalid: { it: 'Scrivi un indirizzo come nome@esempio.it', en: 'Enter an address such as name@example.com' },
  minLength: { it: 'Almeno {{length}} caratteri', en: 'At least {{length}} characters' },
  maxLength: { it: 'Al massimo {{length, grouped}} caratteri', en: 'At most {{length, grouped}} characters' },
  invalidCharacter: { it: 'Il testo contiene un carattere non valido', en: 'The text contains an invalid character' },
  currentPassword: { it: 'Password attuale', en: 'Current password' },
  newPassword: { it: 'Nuova password', en: 'New password' },
  passwordMissing: { it: 'Scrivi la password', en: 'Enter your password' },
  passwordIncorrect: { it: 'La password non è corretta', en: 'The password is incorrect' },
  passwordTooCommon: {
    it: 'Questa password è troppo comune: scegline un’altra',
    en: 'This password is too common; choose another',
  },
  showCharacters: { it: 'Mostra i caratteri', en: 'Show characters' },
  hideCharacters: { it: 'Nascondi i caratteri', en: 'Hide characters' },
  phone: { it: 'Telefono (facoltativo)', en: 'Phone (optional)' },
  phoneInvalid: {
    it: 'Scrivi un numero come 333 123 4567, con il prefisso se è estero',
    en: 'Enter a number such as +39 333 123 4567',
  },
  discardTitle: { it: 'Scartare le modifiche?', en: 'Discard changes?' },
  keepEditing: { it: 'Continua a modificare', en: 'Keep editing' },
  discard: { it: 'Scarta', en: 'Discard' },
});
