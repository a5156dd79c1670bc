export { SignInScreen as default } from '../navigation/account-screens.ts';
