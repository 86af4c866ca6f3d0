import AxeBuilder from '@axe-core/playwright';
import { screenPicture } from '../support/pictures';
import { expect } from '../support/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const commentField = (page) => page.getByRole('textbox', { name: 'Comment', exact: true });
export const thread = (page, text) => page.getByTestId('thread').filter({ hasText: text });

export async function enter(page, url, name) {
  await page.goto(url);
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await button(page, 'Start reviewing').click();
  await frameIsShown(page);
}

export async function frameIsShown(page) {
  await page.waitForFunction(() => {
    const videos = [...document.querySelectorAll('video')].filter((video) => video.offsetParent);
    return videos.length > 0 && videos.every(({ readyState, seeking }) => readyState >= 2 && !seeking);
  });
}

export async function typeTime(page, from, until = '') {
  await page.getByRole('button', { name: /Change the time/ }).click();
  await page.getByRole('textbox', { name: 'At', exact: true }).fill(from);
  await page.getByRole('textbox', { name: /^Until/ }).fill(until);
  await button(page, 'Done').click();
}

/** Drags through points of the picture, given as shares of it, with a finger where there is a touch screen. */
export async function drag(page, points) {
  const surface = page.getByTestId('drawing-surface');
  await surface.hover({ trial: true });
  const box = await surface.boundingBox();
  const [first, ...rest] = points.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
  if (await page.evaluate(() => navigator.maxTouchPoints > 0)) {
    const browser = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', [first]);
    for (const point of rest) await touch('touchMove', [point]);
    await touch('touchEnd', []);
    return;
  }
  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y, { steps: 3 });
  await page.mouse.up();
}

/** Where the red ink on the picture is: left, top, right and bottom, in tenths of it. */
export async function redInk(page) {
  const { width, height, data } = await screenPicture(page);
  const [xs, ys] = [new Set<number>(), new Set<number>()];
  for (let pixel = 0; pixel < width * height; pixel++) {
    if (data[4 * pixel] < 200 || data[4 * pixel + 1] > 110) continue;
    xs.add((pixel % width) / width);
    ys.add(Math.floor(pixel / width) / height);
  }
  const edges = [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
  // Within half a line's width of a tenth, or else exact, so that a shift of 2% fails.
  return xs.size === 0
    ? []
    : edges.map((edge) =>
        Math.abs(edge * 10 - Math.round(edge * 10)) < 0.15 ? Math.round(edge * 10) : edge * 10,
      );
}

export async function expectAccessible(page) {
  const serious = async () =>
    (await new AxeBuilder({ page }).analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  // A dialog that is still fading in has too little contrast.
  await expect.poll(serious, { timeout: 30_000 }).toEqual([]);
}
