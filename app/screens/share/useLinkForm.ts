import { useState } from 'react';
import { linkOptionsSchema, type LinkOptions, type ShareLink } from '@core/review/link.schema';

export type Expiry = 'unchanged' | 'never' | 'other' | number;

/** The options of a new link, or of `link`, as they are typed. */
export function useLinkForm(link?: ShareLink) {
  const initial = {
    label: link?.label ?? '',
    expiry: (link?.state === 'expired' ? 7 : link?.expiresAt ? 'unchanged' : 'never') as Expiry,
    days: '',
    hasPasscode: link?.hasPasscode ?? false,
    passcode: '',
    allowDownload: link?.allowDownload ?? false,
  };
  const [values, setValues] = useState(initial);
  const [faults, setFaults] = useState<PropertyKey[]>([]);

  /** Undefined, with `faults` naming the fields, if something is wrong. */
  function read(): LinkOptions | undefined {
    const { label, expiry, days, hasPasscode, passcode, allowDownload } = values;
    const named = { unchanged: undefined, never: null, other: Number(days.normalize('NFKC')) };
    const keepsPasscode = link?.hasPasscode && !passcode;
    const { data, error } = linkOptionsSchema.safeParse({
      label,
      allowDownload,
      expiresInDays: typeof expiry === 'number' ? expiry : named[expiry],
      passcode: !hasPasscode ? null : keepsPasscode ? undefined : passcode,
    });
    setFaults(error?.issues.flatMap(({ path }) => path) ?? []);
    return data;
  }

  return {
    link,
    values,
    faults,
    read,
    set: (changes: Partial<typeof values>) => setValues((before) => ({ ...before, ...changes })),
    reset: () => setValues(initial),
  };
}
