export { SaveSearchScreen as default } from '../navigation/account-screens.ts';
