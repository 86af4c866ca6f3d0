import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { FlatList, ViewabilityConfig, ViewToken } from 'react-native';
import type { Thread } from '@core/review/threads';

const restMs = 250;
const firstRows = 25;
const remeasureMs = 80;

/**
 * Brings the selected thread into view. A list cannot scroll to a row before it has measured all those above,
 * so for a far one the list begins there, and `skipped` counts the threads that it leaves out.
 */
export function useRevealing<Item extends Thread>(threads: Item[], selectedId: string | undefined) {
  const list = useRef<FlatList<Item>>(null);
  const [firstId, setFirstId] = useState<string>();
  const indexOf = (id: string | undefined) => threads.findIndex(({ comment }) => comment.id === id);
  const skipped = Math.max(0, indexOf(firstId));
  const data = useMemo(() => threads.slice(skipped), [threads, skipped]);

  const inView = useRef(new Set<string>());
  const [lookedAt, setLookedAt] = useState(new Set<string>());
  const [viewabilityConfigCallbackPairs] = useState(() => {
    const watch = (viewabilityConfig: ViewabilityConfig, onKeys: (keys: string[]) => void) => ({
      viewabilityConfig,
      onViewableItemsChanged: ({ viewableItems }: { viewableItems: ViewToken[] }) =>
        onKeys(viewableItems.map(({ key }) => key)),
    });
    return [
      watch({ itemVisiblePercentThreshold: 98 }, (keys) => (inView.current = new Set(keys))),
      watch({ itemVisiblePercentThreshold: 1, minimumViewTime: restMs }, (keys) =>
        setLookedAt((before) =>
          keys.every((key) => before.has(key)) ? before : new Set([...before, ...keys]),
        ),
      ),
    ];
  });

  const unmeasured = useRef(false);
  /** False while it has to wait for the first rows to be laid out. */
  const reveal = useEffectEvent(() => {
    const index = indexOf(selectedId) - skipped;
    unmeasured.current = false;
    if (index >= 0 && !inView.current.has(selectedId ?? ''))
      list.current?.scrollToIndex({ index, animated: false });
    if (index < 0) setFirstId(indexOf(selectedId) < firstRows ? undefined : selectedId);
    else if (unmeasured.current && index >= firstRows) setFirstId(selectedId);
    return index >= 0 && !unmeasured.current;
  });
  const isListed = indexOf(selectedId) >= 0;
  useEffect(() => {
    if (!isListed) return;
    const timer = setInterval(() => reveal() && clearInterval(timer), remeasureMs);
    return () => clearInterval(timer);
  }, [selectedId, isListed]);

  return {
    skipped,
    /** The server renders each frame on request, so only the rows that have rested in view ask for one. */
    lookedAt,
    showAll: () => setFirstId(undefined),
    /** A list that begins elsewhere must measure its rows afresh. */
    listKey: skipped > 0 ? firstId : 'all',
    listProps: {
      ref: list,
      data,
      initialNumToRender: firstRows,
      viewabilityConfigCallbackPairs,
      onScrollToIndexFailed: () => void (unmeasured.current = true),
    },
  };
}
