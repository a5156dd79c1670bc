export { UnsubscribeScreen as default } from '../navigation/account-screens.ts';
