import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Aste',
  slug: 'aste',
  platforms: ['web'],
  web: {
    output: 'single',
    lang: 'it',
    favicon: './assets/favicon.png',
    description: 'Le aste giudiziarie immobiliari di tutta Italia.',
  },
  plugins: [['expo-router', { sitemap: false, asyncRoutes: false }]],
};

export default config;
