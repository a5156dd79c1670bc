export { FiltersScreen as default } from '../navigation/catalogue-screens.ts';
