// A phone carries the app's code with it. Only browsers need a service worker to start offline.
export {};
