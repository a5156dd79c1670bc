export { PropertyScreen as default } from '../../features/property/property-screen.tsx';
