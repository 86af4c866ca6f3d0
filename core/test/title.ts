/** A centred title that reads as its own id. */
export const title = (id, startMs, endMs, more = {}) => ({
  id,
  content: id,
  startMs,
  endMs,
  x: 0.5,
  y: 0.5,
  sizePt: 60,
  color: '#fff',
  ...more,
});
