import type { MapStyleElement } from 'react-native-maps';

const PALETTES = {
  light: { land: '#F1EEE8', park: '#D8E7CF', water: '#CFE0E8', road: '#FFFFFF', highway: '#F6EACB', label: '#48545A' },
  dark: { land: '#1C2326', park: '#1D2E25', water: '#0E1E25', road: '#303A3F', highway: '#46504F', label: '#B9C3C6' },
};

function createStyle(palette: typeof PALETTES.light): MapStyleElement[] {
  return [
    { featureType: 'landscape', elementType: 'geometry.fill', stylers: [{ color: palette.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'poi', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ visibility: 'on' }, { color: palette.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: palette.highway }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}

export const GOOGLE_MAP_STYLES = { light: createStyle(PALETTES.light), dark: createStyle(PALETTES.dark) };
