// Draws the app's icon, a play mark in a speech bubble. Run `node app/assets/drawIcons.mjs` after a change.
import { writeFileSync } from 'node:fs';
import { createCanvas, Path2D } from '@napi-rs/canvas';

const blue = '#0068DA';
const bubble =
  'M31 24h38a12 12 0 0 1 12 12v22a12 12 0 0 1-12 12H46L33.5 81Q31 83 31 80V70a12 12 0 0 1-12-12V36a12 12 0 0 1 12-12Z';
const play = 'M43 37.5Q43 34.5 45.6 36L61 45.5Q63.4 47 61 48.5L45.6 58Q43 59.5 43 56.5Z';

function draw(name, size, { cornerRadius = 0, markScale = 1, ground = true }) {
  const canvas = createCanvas(size, size);
  const pen = canvas.getContext('2d');
  pen.scale(size / 100, size / 100);
  if (ground) {
    pen.fillStyle = blue;
    pen.roundRect(0, 0, 100, 100, cornerRadius);
    pen.fill();
  }
  pen.translate(50 - 50 * markScale, 50 - 50 * markScale);
  pen.scale(markScale, markScale);
  pen.fillStyle = '#FFFFFF';
  pen.fill(new Path2D(bubble + play), 'evenodd');
  writeFileSync(new URL(name, import.meta.url), canvas.toBuffer('image/png'));
}

draw('icon.png', 1024, {});
draw('favicon.png', 192, { cornerRadius: 22 });
// Android masks an adaptive icon down to its middle two thirds.
draw('adaptive-icon.png', 432, { markScale: 0.68, ground: false });
