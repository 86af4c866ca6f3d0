interface Extras {
  /** Path of the field at fault, joined with dots. */
  field?: string;
  retryAfterSeconds?: number;
}

/** A refusal. `key` is `namespace:code` in `locales/`; callers get the code and the translated words. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly key: `${string}:${string}`,
    readonly values: Record<string, string | number> = {},
    readonly extras: Extras = {},
  ) {
    super(key);
  }

  get code(): string {
    return this.key
      .slice(this.key.indexOf(':') + 1)
      .replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  }
}

/** Also the answer to strangers, who must not learn that the thing exists. */
export const notFound = (): HttpError => new HttpError(404, 'common:not_found');

export const linkInactive = (): HttpError => new HttpError(410, 'common:link_inactive');

/** The one row that a query must give, or a 404. */
export function found<Row>(rows: Row[]): Row {
  if (rows[0] === undefined) throw notFound();
  return rows[0];
}
