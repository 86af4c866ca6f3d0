import type { SourceColor } from '@core/render/mediaFacts';
import { toSdr } from '@core/render/toneMap';

const points = 33;
const tables = new Map<string, string>();

/**
 * The conversion to SDR BT.709 as a .cube table for the lut3d filter. A table looks the same in every build of
 * ffmpeg, some of which lack zscale, and is quicker than tone mapping each pixel.
 */
export function sdrTable(color: SourceColor): string {
  const name = `${color.primaries} ${color.transfer}`;
  const table = tables.get(name) ?? buildTable(color);
  tables.set(name, table);
  return table;
}

function buildTable(color: SourceColor): string {
  const level = (step: number) => (Math.floor(step) % points) / (points - 1);
  const rows = Array.from({ length: points ** 3 }, (_, row) =>
    toSdr([level(row), level(row / points), level(row / points ** 2)], color)
      .map((value) => value.toFixed(4))
      .join(' '),
  );
  return `LUT_3D_SIZE ${points}\n${rows.join('\n')}\n`;
}
