import type { SpriteCellProps } from './sprite.types';

/** A background costs one element and no loading state, which counts when scrolling brings in dozens. */
export function SpriteCell({ url, box, sheet }: SpriteCellProps) {
  const background = {
    backgroundImage: `url(${JSON.stringify(url)})`,
    backgroundPosition: `${sheet.left}px ${sheet.top}px`,
    backgroundSize: `${sheet.width}px ${sheet.height}px`,
  };
  return <div style={{ position: 'absolute', ...box, ...background }} />;
}
