export { GuideScreen as default } from '../navigation/account-screens.ts';
