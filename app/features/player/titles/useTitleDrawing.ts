import { useEffect, useState } from 'react';
import type { Lettering } from '@core/text/textLook';
import type { TitleDrawing } from '@core/text/typeset';
import { isOnline, useOnline } from '@data/connectivity';
import { loadTypesetter, readFace } from './fontAccess';
import type { Typesetter } from './typesetter';

let typesetter: Typesetter | undefined;

/** Resolves to whether the faces could be had. */
export async function prepareTitle(words: Pick<Lettering, 'content' | 'font'>): Promise<boolean> {
  try {
    const { createTypesetter } = await loadTypesetter();
    await (typesetter ??= createTypesetter(readFace)).prepare(words);
    return true;
  } catch (error) {
    if (isOnline()) console.warn('A title font did not load', error);
    return false;
  }
}

/** Drawn in the same render once its faces are open. Until then `undefined`; it tries again when back online. */
export function useTitleDrawing(lettering: Lettering): TitleDrawing | undefined {
  const { content, font } = lettering;
  const online = useOnline();
  const [, setPrepared] = useState(0);
  const drawing = typesetter?.draw(lettering);
  const waiting = !drawing;
  useEffect(() => {
    if (waiting)
      void prepareTitle({ content, font }).then((ready) => ready && setPrepared((count) => count + 1));
  }, [waiting, content, font, online]);
  return drawing;
}
