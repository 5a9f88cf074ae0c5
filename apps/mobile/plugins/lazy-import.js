// What `import()` compiles to in a browser (see metro.config.js). Expo gathers the code that lazy
// screens share into one script and loads it at start. tools/build-web.ts takes that script off the
// page, and it is fetched here, ahead of the first lazy screen.
const expoImport = require('expo/internal/async-require-module');

/** The development server's page names none. */
let sharedScript = document.querySelector('meta[name="shared-script"]')?.content;

/** @type {(id: number, paths: object | null, name?: string) => Promise<unknown>} */
function lazyImport(id, paths, name) {
  if (!sharedScript) return expoImport(id, paths, name);
  try {
    // Given no paths to fetch, it throws unless the module is in the entry script.
    return expoImport(id, null, name);
  } catch {
    return globalThis.__loadBundleAsync(sharedScript).then(() => {
      sharedScript = undefined;
      return expoImport(id, paths, name);
    });
  }
}

module.exports = Object.assign(lazyImport, expoImport);
