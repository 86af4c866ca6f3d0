import { expect, it } from 'vitest';
import { parseTimecode } from './timecode';

it.each(['72', '1:12', '０１：１２', '0:01:12', '72s', '72 sec', '1m 12s', '1分12秒'])(
  'reads "%s"',
  (typed) => {
    expect(parseTimecode(typed)).toBe(72_000);
  },
);

it('reads short forms, and nothing that is no time', () => {
  expect([':12', '.5', '1,5s', '2 min'].map(parseTimecode)).toEqual([12_000, 500, 1500, 120_000]);
  for (const typed of ['', 's', '1:75', '500ms', 'soon', '-3']) expect(parseTimecode(typed)).toBeUndefined();
});
