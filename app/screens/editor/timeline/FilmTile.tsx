import { memo } from 'react';
import type { Filmstrip } from '@core/api/media.routes';
import { SpriteCell } from './SpriteCell';

interface Props {
  filmstrip: Filmstrip;
  sourceMs: number;
  left: number;
  width: number;
  height: number;
}

/** The filmstrip's picture nearest to a source time, cropped to cover the box. */
export const FilmTile = memo(function FilmTile({ filmstrip, sourceMs, left, width, height }: Props) {
  const { url, count, columns, rows, tileWidth, tileHeight, intervalMs } = filmstrip;
  const index = Math.max(0, Math.min(count - 1, Math.round(sourceMs / intervalMs)));
  const zoom = Math.max(width / tileWidth, height / tileHeight);
  const [cellWidth, cellHeight] = [tileWidth * zoom, tileHeight * zoom];
  const sheet = {
    left: (width - cellWidth) / 2 - (index % columns) * cellWidth,
    top: (height - cellHeight) / 2 - Math.floor(index / columns) * cellHeight,
    width: columns * cellWidth,
    height: rows * cellHeight,
  };
  return <SpriteCell url={url} box={{ left, width, height }} sheet={sheet} />;
});
