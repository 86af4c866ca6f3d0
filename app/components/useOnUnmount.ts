import { useEffect, useEffectEvent } from 'react';

/** For a field that commits on blur: on a phone, a tap elsewhere can take it away without blurring it. */
export function useOnUnmount(act: () => void): void {
  const actNow = useEffectEvent(act);
  useEffect(() => () => actNow(), []);
}
