// The only entry to these screens, and only through import(). The browser shows the first cards without them.
export { FiltersScreen } from '../features/filters/filters-screen.tsx';
export { MapPane } from '../features/map/map-pane.tsx';
export { MapScreen } from '../features/map/map-screen.tsx';
export { PropertyScreen } from '../features/property/property-screen.tsx';
