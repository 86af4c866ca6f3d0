import { worksInYuv } from '@core/render/colorMath';
import type { ColorAdjustment } from '@core/timeline/timeline.schema';

/** CSS `brightness() contrast() saturate()`, from and to limited-range BT.709 yuv420p. */
export function colorFilters(color: ColorAdjustment): string[] {
  const [bright, contrast, saturation] = [1 + color.brightness, 1 + color.contrast, 1 + color.saturation];
  if (bright === 1 && contrast === 1 && saturation === 1) return [];
  const tone = (value: string) => `clip((min(1,${value}*${bright})-0.5)*${contrast}+0.5,0,1)`;

  if (worksInYuv(color)) {
    const chroma = `'round(clip(128+(val-128)*${(bright * contrast * saturation).toFixed(6)},16,240))'`;
    return [`lutyuv=y='round(16+219*${tone('(val-16)/219')})':u=${chroma}:v=${chroma}`];
  }

  const channel = `'round(255*${tone('val/255')})'`;
  const luma = Object.entries({ r: 0.213, g: 0.715, b: 0.072 });
  const weight = (share: number, own: boolean) => share * (1 - saturation) + (own ? saturation : 0);
  // The mixer takes no weight above 2, so it also does half of the work twice as coarsely when it must.
  const mixer = (scale: number) =>
    luma
      .flatMap(([to]) =>
        luma.map(([from, share]) => `${to}${from}=${(weight(share, to === from) * scale).toFixed(6)}`),
      )
      .join(':');
  return [
    'scale=in_color_matrix=bt709:in_range=limited:flags=bilinear+full_chroma_int,format=gbrp',
    `lutrgb=r=${channel}:g=${channel}:b=${channel}`,
    ...(saturation === 1
      ? []
      : saturation <= 2
        ? [`colorchannelmixer=${mixer(1)}`]
        : [`colorchannelmixer=${mixer(0.5)},colorchannelmixer=rr=2:gg=2:bb=2`]),
    'scale=out_color_matrix=bt709:out_range=limited:flags=bilinear,format=yuv420p',
  ];
}
