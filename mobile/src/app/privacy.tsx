export { PrivacyScreen as default } from '../navigation/account-screens.ts';
