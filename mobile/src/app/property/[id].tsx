export { PropertyScreen as default } from '../../navigation/catalogue-screens.ts';
