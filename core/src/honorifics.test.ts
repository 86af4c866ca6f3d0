import { expect, test } from 'vitest';
import { honorifics } from './honorifics';

test.each(['鈴木', '織田 信長', 'Rin'])('%s gets an honorific', (name) => {
  expect([honorifics.san(name), honorifics.sama(name)]).toEqual([`${name}さん`, `${name} 様`]);
});

test.each(['鈴木様', '佐藤 部長', '田中社長', '山田監督'])('%s gets no second one', (name) => {
  expect([honorifics.san(name), honorifics.sama(name)]).toEqual([name, name]);
});
