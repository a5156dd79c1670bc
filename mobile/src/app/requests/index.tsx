export { RequestsScreen as default } from '../../navigation/account-screens.ts';
