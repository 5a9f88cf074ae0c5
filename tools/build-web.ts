// Builds the browser app into apps/mobile/dist. QUICK_BUILD=1 skips the compressed copies.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW, type RuntimeCaching } from 'workbox-build';

import { appDirectory, expo } from './expo';

const dist = join(appDirectory, 'dist');

/** Keeps pictures for use offline. A link's signature changes daily, so its path is the key. */
function pictureCache(
  cacheName: string,
  urlPattern: RuntimeCaching['urlPattern'],
  maxEntries: number,
): RuntimeCaching {
  return {
    urlPattern,
    handler: 'CacheFirst',
    options: {
      cacheName,
      expiration: { maxEntries, maxAgeSeconds: 30 * 24 * 3600, purgeOnQuotaError: true },
      plugins: [{ cacheKeyWillBeUsed: async ({ request }) => request.url.split('?')[0]! }],
    },
  };
}

/** The first screen needs none of what lazy screens share. plugins/lazy-import.js fetches it. */
async function deferSharedScript(): Promise<void> {
  const file = join(dist, 'index.html');
  const page = await readFile(file, 'utf8');
  const [tag, url] = /<script src="([^"]*\/__common-[^"]*)"[^>]*><\/script>/.exec(page) ?? [];
  if (!tag) throw new Error('Expo’s shared script is not on the page.');
  const note = `<meta name="shared-script" content="${url}" />`;
  await writeFile(file, page.replace(tag, '').replace('</head>', `${note}</head>`));
}

async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(dist, 'sw.js'),
    globDirectory: dist,
    globPatterns: ['**/*.{html,js,css,ttf,png,webmanifest}'],
    globIgnores: ['keep-earlier-builds.js'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api(\/|$)/, /^\/\.well-known\//],
    skipWaiting: true,
    clientsClaim: true,
    importScripts: ['keep-earlier-builds.js'],
    runtimeCaching: [
      { urlPattern: /\/_expo\//, handler: 'CacheFirst', options: { cacheName: 'earlier-builds' } },
      pictureCache(
        'thumbnails',
        ({ request, url }) =>
          request.destination === 'image' && /^\/api\/media\/.*thumb$/.test(url.pathname),
        1000,
      ),
      pictureCache(
        'pictures',
        ({ request, url }) =>
          request.destination === 'image' && /^\/api\/(media|tracks)\//.test(url.pathname),
        100,
      ),
    ],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // A warning means that a file was left out, and the app would not start offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function writeCompressedCopies(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

// A browser talks to the server that served it, whatever address the phones were given.
expo(['export', '--platform', 'web', '--output-dir', dist], { EXPO_PUBLIC_API_URL: '' });
await deferSharedScript();
await writeServiceWorker();

if (process.env.QUICK_BUILD !== '1') {
  const files = await readdir(dist, { recursive: true });
  const compressible = files.filter((file) => /\.(js|css|html|ttf)$/.test(file));
  await Promise.all(compressible.map((file) => writeCompressedCopies(join(dist, file))));
}
