export { MapScreen as default } from '../../navigation/catalogue-screens.ts';
