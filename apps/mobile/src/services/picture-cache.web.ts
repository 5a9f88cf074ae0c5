/** The service worker fills these caches, which a page without https does not have. */
export async function clearPictureCache(): Promise<void> {
  await Promise.all(['thumbnails', 'pictures'].map((name) => globalThis.caches?.delete(name)));
}
