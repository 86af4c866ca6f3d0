/** One way to tap and drag, with a real mouse or with real touches. Points are `{x, y}` on the page. */

const steps = 8;
const between = (from, to, step) => ({
  x: from.x + ((to.x - from.x) * step) / steps,
  y: from.y + ((to.y - from.y) * step) / steps,
});

export const nextFrame = (page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));

/** A locator's box, once it has stopped moving. */
export async function boxOf(locator) {
  for (let last; ;) {
    const box = await locator.boundingBox();
    if (box && JSON.stringify(box) === last) return box;
    last = JSON.stringify(box);
    await nextFrame(locator.page());
    await nextFrame(locator.page());
  }
}

export async function pointOn(locator, across = 0.5) {
  const { x, y, width, height } = await boxOf(locator);
  return { x: x + width * across, y: y + height / 2 };
}

function withDrag(page, hand) {
  async function slide(from, to) {
    for (let step = 1; step <= steps; step++) {
      await hand.move(between(from, to, step));
      await nextFrame(page);
    }
  }
  return {
    ...hand,
    slide,
    async drag(from, dx, dy = 0) {
      await hand.down(from);
      await slide(from, { x: from.x + dx, y: from.y + dy });
      await hand.up();
    },
  };
}

export const mouseOf = (page) =>
  withDrag(page, {
    press: (locator) => locator.click(),
    tapAt: ({ x, y }) => page.mouse.click(x, y),
    down: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
    move: ({ x, y }) => page.mouse.move(x, y),
    up: () => page.mouse.up(),
  });

export async function fingerOf(page) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...points) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  return withDrag(page, {
    press: (locator) => locator.tap(),
    tapAt: ({ x, y }) => page.touchscreen.tap(x, y),
    down: (point) => touch('touchStart', point),
    move: (point) => touch('touchMove', point),
    up: () => touch('touchEnd'),
    async pinch({ x, y }, fromGap, toGap) {
      const fingers = (gap) => [
        { x: x - gap / 2, y },
        { x: x + gap / 2, y },
      ];
      await touch('touchStart', ...fingers(fromGap));
      for (let step = 1; step <= steps; step++) {
        await touch('touchMove', ...fingers(fromGap + ((toGap - fromGap) * step) / steps));
        await nextFrame(page);
      }
      await touch('touchEnd');
    },
  });
}
