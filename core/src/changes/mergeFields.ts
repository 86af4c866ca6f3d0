import { sameData } from '../sameData';

/** Told of each change of the other person's that the draft replaces. No `field` means the whole element. */
export type OnClash = (targetId: string, field?: string) => void;

/** The three states of one thing: as the draft found it, as the other person left it, and as the draft has it. */
export interface Sides<Value> {
  base: Value;
  theirs: Value;
  draft: Value;
}

export const mapSides = <From, To>(
  { base, theirs, draft }: Sides<From>,
  read: (side: From) => To,
): Sides<To> => ({
  base: read(base),
  theirs: read(theirs),
  draft: read(draft),
});

const inOneSpelling = (item: object | undefined) =>
  item &&
  Object.fromEntries(
    Object.entries(item).map(([field, value]: [string, unknown]) => [
      field,
      /color$/i.test(field) && typeof value === 'string'
        ? value.toLowerCase().replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3')
        : value,
    ]),
  );

/** `#FFF` in place of `#ffffff` is nobody's change. */
const alike = (a: object | undefined, b: object | undefined) => sameData(inOneSpelling(a), inOneSpelling(b));

/** Each field comes from whoever changed it, and from the draft if both did. */
export function mergeFields<Item extends object>(
  { base, theirs, draft }: Sides<Item>,
  targetId: string,
  onClash: OnClash,
): Item {
  const fields = new Set([base, theirs, draft].flatMap(Object.keys)) as Set<keyof Item & string>;
  const entries = [...fields].map((field) => {
    const agree = (a: Item, b: Item) => alike({ [field]: a[field] }, { [field]: b[field] });
    if (agree(draft, base)) return [field, theirs[field]];
    if (!agree(theirs, base) && !agree(theirs, draft)) onClash(targetId, field);
    return [field, draft[field]];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Item;
}

/** As `mergeFields`, for an element that either side may have added or removed. */
export function mergeElement<Item extends object>(
  sides: Sides<Item | undefined>,
  targetId: string,
  onClash: OnClash,
): Item | undefined {
  const { base, theirs, draft } = sides;
  if (base && theirs && draft) return mergeFields({ base, theirs, draft }, targetId, onClash);
  if (alike(draft, base)) return theirs;
  if (!alike(theirs, base) && !alike(theirs, draft)) onClash(targetId);
  return draft;
}
