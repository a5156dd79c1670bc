import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { SOURCE_NAMES } from './map-sources.ts';

const PALETTES = {
  light: {
    sea: '#CFE0E8',
    abroad: '#EAE7E1',
    italy: '#FBF9F4',
    border: '#D5D0C7',
    coast: '#B4BFC1',
    label: '#48545A',
    seaLabel: '#3F6475',
  },
  dark: {
    sea: '#0E1E25',
    abroad: '#181E21',
    italy: '#242C30',
    border: '#3A454A',
    coast: '#46565D',
    label: '#B9C3C6',
    seaLabel: '#7FA3B2',
  },
};
type Palette = typeof PALETTES.light;

// The style has no `glyphs` address, so MapLibre draws labels with these local fonts.
const FONTS = ['Inter', 'Helvetica Neue', 'Arial'];

/** True for a town that is large enough to be named at the current zoom. */
const IS_TOWN_VISIBLE: ExpressionSpecification = [
  '>=',
  ['get', 'population'],
  ['step', ['zoom'], 280_000, 5, 140_000, 6, 70_000, 7, 30_000, 8, 12_000, 9, 3000, 10, 0],
];

function createLandLayers(palette: Palette): LayerSpecification[] {
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': palette.sea } },
    { id: 'countries', type: 'fill', source: 'countries', paint: { 'fill-color': palette.abroad } },
    {
      // Italy and its neighbours come from different files. A line about 1 km wide fills the gaps between them.
      id: 'land-border',
      type: 'line',
      source: 'land-border',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.abroad,
        'line-width': ['interpolate', ['exponential', 2], ['zoom'], 6, 1, 15, 512],
      },
    },
    { id: 'borders', type: 'line', source: 'borders', paint: { 'line-color': palette.border, 'line-width': 0.7 } },
    // The fill covers the inner half of the coastline, and the outlines of overlapping polygons.
    { id: 'coast', type: 'line', source: 'italy', paint: { 'line-color': palette.coast, 'line-width': 2 } },
    { id: 'italy', type: 'fill', source: 'italy', paint: { 'fill-color': palette.italy } },
    {
      id: 'provinces',
      type: 'line',
      source: 'provinces',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.border,
        'line-width': ['interpolate', ['linear'], ['zoom'], 4, 0.2, 7, 0.9, 11, 1.6],
      },
    },
  ];
}

function createLabelLayers(palette: Palette): LayerSpecification[] {
  const isSea: ExpressionSpecification = ['==', ['get', 'kind'], 'sea'];
  const scaleByPopulation = (minimum: number, maximum: number): ExpressionSpecification => [
    'interpolate',
    ['linear'],
    ['get', 'population'],
    2000,
    minimum,
    120_000,
    maximum,
  ];
  return [
    {
      id: 'area-names',
      type: 'symbol',
      source: 'areas',
      maxzoom: 8,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': FONTS,
        'text-size': ['case', isSea, 12, 10],
        'text-transform': ['case', isSea, 'none', 'uppercase'],
        'text-letter-spacing': 0.06,
      },
      paint: { 'text-color': ['case', isSea, palette.seaLabel, palette.label] },
    },
    {
      id: 'town-points',
      type: 'circle',
      source: 'towns',
      filter: IS_TOWN_VISIBLE,
      paint: { 'circle-color': palette.coast, 'circle-radius': scaleByPopulation(1.8, 3) },
    },
    {
      id: 'town-names',
      type: 'symbol',
      source: 'towns',
      filter: IS_TOWN_VISIBLE,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': FONTS,
        'text-size': ['interpolate', ['linear'], ['zoom'], 5, 11, 11, scaleByPopulation(12, 17)],
        'text-anchor': 'top',
        'text-offset': [0, 0.4],
        'text-padding': 6,
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint: { 'text-color': palette.label, 'text-halo-color': palette.italy, 'text-halo-width': 1.2 },
    },
  ];
}

/** `sourcePath` is the root-relative path under which the GeoJSON sources are served. */
export function createMapStyle(scheme: keyof typeof PALETTES, sourcePath: string): StyleSpecification {
  return {
    version: 8,
    sources: Object.fromEntries(
      SOURCE_NAMES.map((name) => [
        name,
        { type: 'geojson', data: `${sourcePath}/${name}.geojson`, attribution: 'Natural Earth, Istat, GeoNames' },
      ]),
    ),
    layers: [...createLandLayers(PALETTES[scheme]), ...createLabelLayers(PALETTES[scheme])],
  };
}
