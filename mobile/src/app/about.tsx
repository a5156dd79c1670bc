export { AboutScreen as default } from '../navigation/account-screens.ts';
