export { DeleteAccountScreen as default } from '../navigation/account-screens.ts';
