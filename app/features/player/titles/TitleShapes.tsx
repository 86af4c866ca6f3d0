import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { TitleDrawing } from '@core/text/typeset';

interface Props {
  drawing: TitleDrawing;
  /** Points for each pixel of the reference canvas. */
  scale: number;
}

/** Reaches past the title's box, and overflows a centring parent evenly. */
export const TitleShapes = memo(function TitleShapes({
  drawing: { shapes, width, height, bleed },
  scale,
}: Props) {
  const [halfWidth, halfHeight] = [
    Math.ceil((width / 2 + bleed) * scale),
    Math.ceil((height / 2 + bleed) * scale),
  ];
  return (
    <Svg
      width={2 * halfWidth}
      height={2 * halfHeight}
      viewBox={[-halfWidth, -halfHeight, 2 * halfWidth, 2 * halfHeight].map((side) => side / scale).join(' ')}
      style={{ flexShrink: 0 }}
    >
      {shapes.map(({ path, color, opacity, strokeWidth }, index) =>
        strokeWidth === undefined ? (
          <Path key={index} d={path} fill={color} fillOpacity={opacity} />
        ) : (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
        ),
      )}
    </Svg>
  );
});
