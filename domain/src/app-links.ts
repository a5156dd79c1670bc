/** The iOS bundle identifier and Android package name, unless the APPLICATION_ID setting gives another. */
export const DEFAULT_APPLICATION_ID = 'it.aste.app';

/** The paths of the site that an installed app opens in place of the browser. `*` matches any suffix. */
export const APP_LINK_PATHS = ['/', '/map', '/property/*', '/requests'];
