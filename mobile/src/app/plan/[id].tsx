export { PlanScreen as default } from '../../navigation/account-screens.ts';
