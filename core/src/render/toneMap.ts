import type { SourceColor } from './mediaFacts';

type Rgb = [number, number, number];
type Gamut = Pick<SourceColor, 'primaries' | 'transfer'>;

/** ITU-R BT.2408: diffuse white in HDR, which SDR shows as its own white. */
const whiteNits = 203;
const peakNits = { hlg: 1000, pq: 4000 };
/** Light up to this share of white is kept as it is; only what is brighter is compressed. */
const knee = 0.5;
const displayGamma = 2.4;

/** Linear light, from each set of primaries to BT.709's. */
const toBt709: Record<Gamut['primaries'], [Rgb, Rgb, Rgb]> = {
  bt709: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  bt2020: [
    [1.6605, -0.5876, -0.0729],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1188],
  ],
  p3: [
    [1.2249, -0.2249, 0],
    [-0.0421, 1.0421, 0],
    [-0.0196, -0.0786, 1.0982],
  ],
};

const each = ([r, g, b]: Rgb, change: (value: number) => number): Rgb => [change(r), change(g), change(b)];
const dot = (a: Rgb, b: Rgb) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** What a display emits for a signal (ITU-R BT.2100 and BT.1886), where 1 is white. */
function displayLight(signal: Rgb, transfer: Gamut['transfer']): Rgb {
  if (transfer === 'sdr') return each(signal, (value) => value ** displayGamma);
  if (transfer === 'pq')
    return each(signal, (value) => {
      const power = value ** (1 / 78.84375);
      const ratio = Math.max(0, power - 0.8359375) / (18.8515625 - 18.6875 * power);
      return (10_000 * ratio ** (1 / 0.1593017578125)) / whiteNits;
    });
  const scene = each(signal, (value) =>
    value <= 0.5 ? value ** 2 / 3 : (Math.exp((value - 0.55991073) / 0.17883277) + 0.28466892) / 12,
  );
  const gain = (dot(scene, [0.2627, 0.678, 0.0593]) ** 0.2 * peakNits.hlg) / whiteNits;
  return each(scene, (value) => value * gain);
}

/** Leaves the knee with slope 1, and reaches white at `peak`. */
function shoulder(light: number, peak: number): number {
  const over = (light - knee) / (1 - knee);
  const most = (peak - knee) / (1 - knee);
  return knee + (1 - knee) * Math.min(1, (over * (1 + over / most ** 2)) / (1 + over));
}

/** An HDR or wide-gamut signal as an SDR BT.709 one; all values are 0 to 1. */
export function toSdr(signal: Rgb, { primaries, transfer }: Gamut): Rgb {
  const source = displayLight(signal, transfer);
  const [red, green, blue] = toBt709[primaries];
  const light = each([dot(red, source), dot(green, source), dot(blue, source)], (v) => Math.max(0, v));
  // One gain for all three channels keeps the hue of highlights.
  const top = Math.max(...light);
  const gain = transfer === 'sdr' || top <= knee ? 1 : shoulder(top, peakNits[transfer] / whiteNits) / top;
  return each(light, (value) => Math.min(1, value * gain) ** (1 / displayGamma));
}
