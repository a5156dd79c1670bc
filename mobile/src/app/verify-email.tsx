export { VerifyEmailScreen as default } from '../navigation/account-screens.ts';
