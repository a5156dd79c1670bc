export { PersonalScreen as default } from '../../navigation/account-screens.ts';
