export { AccountScreen as default } from '../navigation/account-screens.ts';
