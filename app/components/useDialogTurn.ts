import { useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

const useAskedFor = create(() => ({ count: 0 }));
const count = (by: number) => useAskedFor.setState((open) => ({ count: open.count + by }));
const fadeMs = Platform.OS === 'ios' ? 400 : 0;

/** Whether a dialog may show. iOS refuses a second one for good, so one that `waits` lets the others fade out first. */
export function useDialogTurn(wanted: boolean, waits = false): boolean {
  useEffect(() => {
    if (!wanted || waits) return;
    count(1);
    return () => void setTimeout(() => count(-1), fadeMs);
  }, [wanted, waits]);
  return useAskedFor((open) => wanted && !(waits && open.count > 0));
}
