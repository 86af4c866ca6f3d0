import { QueryObserver } from '@tanstack/react-query';
import { queryClient } from '@features/api/queryClient';
import { aComment } from '../../../test/reviewSamples';
import { commentsKey, followReview, linkKey } from './reviewCache';

const pushed = aComment({ id: 'pushed' });
const message = { type: 'review.thread', versionId: 'v2', threadId: pushed.id, comments: [pushed] };
const stops = [];
afterEach(() => {
  stops.splice(0).forEach((stop) => stop());
  queryClient.clear();
});

/** An open query whose loads give `answers` in turn. */
function show(queryKey, ...answers) {
  const queryFn = jest.fn(async () => (answers.length > 1 ? answers.shift() : answers[0]));
  const observer = new QueryObserver(queryClient, { queryKey, queryFn });
  stops.push(observer.subscribe(() => {}));
  return {
    queryFn,
    loaded: observer.getCurrentQuery().promise,
    data: () => queryClient.getQueryData(queryKey),
  };
}

test("a pushed thread replaces its earlier state, and only an approver's request is asked again", async () => {
  const other = aComment({ id: 'other' });
  const queries = [
    show(commentsKey('t', 'v2'), [
      other,
      { ...pushed, text: 'old' },
      aComment({ id: 'gone', parentId: pushed.id }),
    ]),
    show(linkKey('t'), {}),
    show(['review', 't', 'approval'], {}),
  ];
  await Promise.all(queries.map(({ loaded }) => loaded));
  await followReview('t', message);
  expect(queries[0].data()).toEqual([other, pushed]);
  expect(queries.map(({ queryFn }) => queryFn.mock.calls.length)).toEqual([1, 1, 2]);
});

test('a page on an earlier version loads its own list', async () => {
  const placedEarlier = { ...pushed, shown: { timeMs: 1, endMs: null, cut: false } };
  const list = show(commentsKey('t', 'v1'), [], [placedEarlier]);
  await list.loaded;
  await followReview('t', message);
  expect(list.data()).toEqual([placedEarlier]);
});

test.each([message, { type: 'ready' }])(
  'a first load that began before $type does not hide it',
  async (heard) => {
    const list = show(commentsKey('t', 'v2'), [], [pushed]);
    await followReview('t', heard);
    expect(list.data()).toEqual([pushed]);
  },
);
