// Part of the service worker: API calls go straight to the network. A worker that they keep busy
// slows each one down, and holds up the next release's worker, which waits for it to be idle.
self.addEventListener('install', (event) => {
  void event.addRoutes?.({ condition: { requestDestination: '' }, source: 'network' });
});
