const local = /^(localhost|10\.|127\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)[\d.]*(:|$)|\.local(:|$)/;

/** The origin in a typed or pasted address. With no scheme it is HTTPS, except on the local network. */
export function originOf(typed: string): string | undefined {
  const match = /^(?:(https?):\/\/)?((?:[a-z\d.-]+|\[[\da-f:]+\])(?::\d{1,5})?)(?:[/?#].*)?$/.exec(
    typed.normalize('NFKC').trim().toLowerCase(),
  );
  if (!match?.[2]) return undefined;
  const [, scheme, host] = match;
  return `${scheme ?? (local.test(host) ? 'http' : 'https')}://${host}`;
}
