const digit = (mask: number, base = 0) =>
  (base | ((crypto.getRandomValues(new Uint8Array(1))[0] ?? 0) & mask)).toString(16);

/** A random UUID. Plain-HTTP pages have no `crypto.randomUUID`, and the packages weigh 8 kB on the Review page. */
export const newId = (): string =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) =>
    place === 'x' ? digit(15) : digit(3, 8),
  );
