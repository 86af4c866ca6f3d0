import { useEffect, useState } from 'react';
import { deviceStorage } from './deviceStorage';

/** A field's text, which comes back after a reload until it is emptied. */
export function useKeptText(key: string): [text: string, change: (text: string) => void] {
  const [texts, setTexts] = useState<Record<string, string>>({});
  useEffect(() => {
    void deviceStorage.getItem(key).then((kept) => kept && setTexts((typed) => ({ [key]: kept, ...typed })));
  }, [key]);

  function change(text: string) {
    setTexts((typed) => ({ ...typed, [key]: text }));
    void (text ? deviceStorage.setItem(key, text) : deviceStorage.removeItem(key));
  }
  return [texts[key] ?? '', change];
}
