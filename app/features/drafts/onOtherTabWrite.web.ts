/** Tabs share one storage. Without this, each would write its own draft over the other's. */
export function onOtherTabWrite(listener: (key: string) => void): () => void {
  const onStorage = ({ key }: StorageEvent) => key && listener(key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
