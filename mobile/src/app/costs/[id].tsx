export { CostsScreen as default } from '../../navigation/account-screens.ts';
