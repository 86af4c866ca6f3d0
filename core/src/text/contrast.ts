/** WCAG's relative luminance of `#rgb` or `#rrggbb`. */
function luminance(hexColor: string): number {
  const digits = hexColor.length === 4 ? hexColor.slice(1).replace(/./g, '$&$&') : hexColor.slice(1);
  const linear = (at: number) => {
    const channel = parseInt(digits.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(0) + 0.7152 * linear(2) + 0.0722 * linear(4);
}

/** WCAG's ratio, from 1 to 21. */
export function contrastRatio(first: string, second: string): number {
  const [a, b] = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(a / b, b / a);
}

/** Black or white, whichever stands out more. One of them always reaches a ratio of 4.5. */
export const contrastingColor = (hexColor: string): string =>
  contrastRatio(hexColor, '#000000') >= contrastRatio(hexColor, '#ffffff') ? '#000000' : '#ffffff';
