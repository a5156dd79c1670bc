import createCache from '@emotion/cache';
import { CacheProvider } from '@emotion/react';
import '@fontsource-variable/inter/index.css';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider, ScrollRestoration } from 'react-router-dom';
import { App } from './app.tsx';

const nonce = document.querySelector<HTMLMetaElement>('meta[property=csp-nonce]')?.nonce;
const router = createBrowserRouter(
  [
    {
      path: '*',
      element: (
        <>
          <App />
          <ScrollRestoration />
        </>
      ),
    },
  ],
  { basename: '/staff' },
);

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <CacheProvider value={createCache({ key: 'css', nonce })}>
    <RouterProvider router={router} />
  </CacheProvider>,
);
