import { Fragment } from 'react';
import { createLazyScreen, preloadChunk } from './lazy-screen.tsx';

const loadChunk = () => import('./catalogue-chunk.ts');

export const FiltersScreen = createLazyScreen(loadChunk, 'FiltersScreen');
export const MapPane = createLazyScreen(loadChunk, 'MapPane', Fragment);
export const MapScreen = createLazyScreen(loadChunk, 'MapScreen');
export const PropertyScreen = createLazyScreen(loadChunk, 'PropertyScreen');

/** Call it when cards are on the screen, so that each opens its sheet at once. */
export function preloadCatalogueScreens(): void {
  preloadChunk(loadChunk);
}
