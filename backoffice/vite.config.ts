import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/staff/',
  plugins: [react()],
  // The server replaces this placeholder in each response.
  html: { cspNonce: 'CSP_NONCE' },
  // The content security policy forbids data: URLs.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1500 },
});
