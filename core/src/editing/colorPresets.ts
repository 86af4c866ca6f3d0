import { neutralColor } from '../timeline/options';
import type { ColorAdjustment } from '../timeline/timeline.schema';

export const colorPresets = [
  { id: 'original', color: neutralColor },
  { id: 'bright', color: { brightness: 0.15, contrast: 0.03, saturation: 0.08 } },
  { id: 'vivid', color: { brightness: 0.03, contrast: 0.08, saturation: 0.28 } },
  { id: 'soft', color: { brightness: 0.08, contrast: -0.18, saturation: -0.15 } },
  { id: 'moody', color: { brightness: -0.12, contrast: 0.22, saturation: -0.25 } },
  { id: 'mono', color: { brightness: 0, contrast: 0.15, saturation: -1 } },
] as const;

export const sameColor = (a: ColorAdjustment, b: ColorAdjustment): boolean =>
  a.brightness === b.brightness && a.contrast === b.contrast && a.saturation === b.saturation;
