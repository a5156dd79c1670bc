import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Aste',
  slug: 'aste',
  platforms: ['web'],
  web: { output: 'single', lang: 'it', description: 'Le aste giudiziarie immobiliari di tutta Italia.' },
  plugins: [['expo-router', { root: '../mobile/src/app', sitemap: false, asyncRoutes: false }]],
};

export default config;
