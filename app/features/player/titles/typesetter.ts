import { FontShelf } from '@core/text/fontShelf';
import type { Lettering } from '@core/text/textLook';
import { typeset, type TitleDrawing } from '@core/text/typeset';

const mostRemembered = 100;

export type Typesetter = ReturnType<typeof createTypesetter>;

/** The heavy half of titles, loaded on demand. */
export function createTypesetter(readFace: ConstructorParameters<typeof FontShelf>[0]) {
  const shelf = new FontShelf(readFace);
  const remembered = new Map<string, TitleDrawing>();
  return {
    prepare: (lettering: Pick<Lettering, 'content' | 'font'>) => shelf.prepare(lettering),
    /** The same object for the same lettering; nothing until its faces are open. */
    draw(lettering: Lettering): TitleDrawing | undefined {
      const key = JSON.stringify(lettering);
      const drawing =
        remembered.get(key) ?? (shelf.isReadyFor(lettering) ? typeset(lettering, shelf) : undefined);
      if (!drawing) return undefined;
      remembered.delete(key);
      remembered.set(key, drawing);
      const [stalest] = remembered.keys();
      if (stalest && remembered.size > mostRemembered) remembered.delete(stalest);
      return drawing;
    },
  };
}
