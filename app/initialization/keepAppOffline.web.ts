const isBuiltFile = (url: string) =>
  ['/_expo/', '/assets/'].some((folder) => url.startsWith(location.origin + folder));

/** Copies the page and each built file that it loads into a cache, which public/serviceWorker.js falls back on. */
export async function keepAppOffline(): Promise<void> {
  await navigator.serviceWorker.register('/serviceWorker.js', { scope: '/app' });

  // Scripts are named by their content, so each build gets a cache of its own.
  const scripts = [...document.scripts].map(({ src }) => src).filter(isBuiltFile);
  const build = `app ${scripts[0]}`;
  const cache = await caches.open(build);
  const keep = async (url: string) => (await cache.match(url)) ?? cache.add(url);

  new PerformanceObserver((entries) => {
    for (const { name } of entries.getEntries()) if (isBuiltFile(name)) keep(name).catch(() => undefined);
  }).observe({ type: 'resource', buffered: true });

  // The page goes in after its scripts, and older builds go last, so that one whole build is always there.
  await Promise.all(scripts.map(keep));
  await cache.add('/app');
  for (const name of await caches.keys()) if (name !== build) await caches.delete(name);
}
