import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { excerpt } from '@core/changes/change';
import type { TeamComment } from '@core/review/comment.schema';
import type { Thread } from '@core/review/threads';

const namesOffered = 8;

type Test = (thread: Thread<TeamComment>) => boolean;

/** Offers only the filters that would show something, and something less than everything. */
export function useThreadFilter(threads: Thread<TeamComment>[], versionNumber: number) {
  const { t } = useTranslation(['feedback', 'common']);
  const [chosen, choose] = useState('all');

  return useMemo(() => {
    const names = [...new Set(threads.map(({ comment }) => comment.authorName))]
      .sort()
      .slice(0, namesOffered);
    const filters: [value: string, name: string, test: Test][] = [
      ['all', t('filter.all'), () => true],
      ['open', t('filter.open'), ({ comment }) => !comment.resolved && !comment.deleted],
      ['new', t('filter.new'), ({ comment, replies }) => [comment, ...replies].some(({ unread }) => unread)],
      ['resolved', t('filter.resolved'), ({ comment }) => comment.resolved],
      [
        'team',
        t('filter.team'),
        ({ comment, replies }) => [comment, ...replies].some(({ teamOnly }) => teamOnly),
      ],
      [
        'version',
        t('common:versionShort', { number: versionNumber }),
        ({ comment }) => comment.versionNumber === versionNumber,
      ],
      ...names.map((name): [string, string, Test] => [
        `by ${name}`,
        excerpt(name, 20),
        ({ comment }) => comment.authorName === name,
      ]),
    ];
    const results = filters.map(([value, name, test]) => ({ value, name, matches: threads.filter(test) }));
    const options = results
      .filter(
        ({ value, matches: { length } }) =>
          ['all', 'open', chosen].includes(value) || (length > 0 && length < threads.length),
      )
      .map(({ value, name, matches }) => ({
        value,
        label: t('filter.counted', { name, total: matches.length }),
      }));
    const current = results.find(({ value }) => value === chosen);
    return { options, value: current?.value ?? 'all', choose, threads: current?.matches ?? threads };
  }, [threads, versionNumber, chosen, t]);
}
