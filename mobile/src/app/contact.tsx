export { ContactScreen as default } from '../navigation/account-screens.ts';
