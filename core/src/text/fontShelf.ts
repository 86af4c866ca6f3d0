import { create, type Font } from 'fontkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { facesToTry, families, type FaceId } from './faces';
import type { Lettering } from './textLook';
import { paragraphsOf } from './wrap';

type Words = Pick<Lettering, 'content' | 'font'>;

/** Fonts steer by these, and need no glyph for them. */
const invisible = /\p{Default_Ignorable_Code_Point}/u;

/** Opens each face once, and only when a character needs it. The platform supplies the bytes. */
export class FontShelf {
  private readonly opened = new Map<FaceId, Font>();
  private readonly opening = new Map<FaceId, Promise<void>>();

  constructor(private readonly readFace: (face: FaceId) => Promise<Uint8Array>) {}

  isReadyFor(words: Words): boolean {
    return this.stillNeeded(words).length === 0;
  }

  /** Only an open face tells what it lacks, so a rare character can take several rounds. */
  async prepare(words: Words): Promise<void> {
    for (let faces = this.stillNeeded(words); faces.length > 0; faces = this.stillNeeded(words))
      await Promise.all(faces.map((face) => this.open(face)));
  }

  font(face: FaceId): Font {
    const font = this.opened.get(face);
    if (!font) throw new Error(`The face ${face} was used before prepare() had opened it`);
    return font;
  }

  /** The first face that has the character or is yet to be opened; `undefined` if none has it. */
  faceFor(grapheme: string, family: Lettering['font']): FaceId | undefined {
    const codePoints = [...grapheme].flatMap((sign) =>
      invisible.test(sign) ? [] : (sign.codePointAt(0) ?? []),
    );
    return facesToTry(grapheme, family).find((face) => {
      const font = this.opened.get(face);
      return !font || codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint));
    });
  }

  private stillNeeded({ content, font }: Words): FaceId[] {
    const faces = new Set<FaceId>([families[font].latin]);
    for (const paragraph of paragraphsOf(content))
      for (const grapheme of new Set(splitGraphemes(paragraph)))
        faces.add(this.faceFor(grapheme, font) ?? families[font].latin);
    return [...faces].filter((face) => !this.opened.has(face));
  }

  /** A failure is not remembered, so the next call tries again. */
  private open(face: FaceId): Promise<void> {
    const opening =
      this.opening.get(face) ??
      this.readFace(face)
        .then((bytes) => {
          const font = create(bytes);
          if ('fonts' in font) throw new Error(`The face ${face} is a collection, not one font`);
          this.opened.set(face, font);
        })
        .finally(() => this.opening.delete(face));
    this.opening.set(face, opening);
    return opening;
  }
}
