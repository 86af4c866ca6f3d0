const shared = {
  onFill: '#FFFFFF',
  stage: '#000000',
  onStage: '#FFFFFF',
  overlay: 'rgba(0, 0, 0, 0.5)',
  highlight: '#FFC107',
};

/** Plain names are for text and icons, `…Fill` goes under `onFill` text, and `…Tint` under ordinary text. */
const light = {
  ...shared,
  background: '#FFFFFF',
  surface: '#EEEEEE',
  divider: '#DDDDDD',
  outline: '#8A8A8A',
  text: '#333333',
  muted: '#666666',
  accent: '#0068DA',
  accentFill: '#0068DA',
  accentTint: '#E8F1FC',
  success: '#1E7C33',
  successFill: '#1E7C33',
  successTint: '#EAF5EC',
  warning: '#856400',
  warningTint: '#FFF6D9',
  danger: '#D12435',
  dangerFill: '#D12435',
  dangerTint: '#FDEFF0',
};
export type Colors = typeof light;

const dark: Colors = {
  ...shared,
  background: '#1A1A1A',
  surface: '#2C2C2C',
  divider: '#38383A',
  outline: '#77777A',
  text: '#FFFFFF',
  muted: '#9A9A9A',
  accent: '#2994FF',
  accentFill: '#0074E8',
  accentTint: '#182737',
  success: '#28B93F',
  successFill: '#1E882E',
  successTint: '#1B2C1E',
  warning: '#FFD60A',
  warningTint: '#332E16',
  danger: '#FF594F',
  dangerFill: '#D92015',
  dangerTint: '#341F1E',
};

export const palettes = { light, dark };
export const space = { xs: 4, sm: 8, md: 10, lg: 15, xl: 20, xxl: 24 } as const;
export const radius = { tag: 4, option: 6, base: 8, input: 10, dialog: 15, pill: 999 } as const;
export const size = { target: 44, header: 56, dialog: 400, content: 720, sidePanel: 380, wide: 900 } as const;
export const opacity = { disabled: 0.5, pressed: 0.6 } as const;
export const raisedShadow = '0 4px 12px rgba(0, 0, 0, 0.3)';

export function typeScale(scale: number) {
  const style = (points: number, fontWeight: '400' | '600' | '700') => ({
    fontSize: points * scale,
    lineHeight: points * scale * 1.5,
    fontWeight,
  });
  return {
    display: style(24, '700'),
    title: style(18, '700'),
    subtitle: style(16, '600'),
    // Below 16, iOS Safari zooms the page when a field takes focus.
    input: style(Math.max(16, 16 / scale), '400'),
    body: style(14, '400'),
    label: style(14, '600'),
    caption: style(12, '400'),
  };
}
