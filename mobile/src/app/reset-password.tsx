export { ResetPasswordScreen as default } from '../navigation/account-screens.ts';
