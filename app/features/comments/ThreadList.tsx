import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ViewToken } from 'react-native';
import { confirm } from '@components/confirm';
import { showToast } from '@components/toast';
import type { Thread } from '@core/review/threads';
import { errorMessage } from '@features/api/ApiError';
import type { ListedComment } from './CommentWords';
import { RewordDialog } from './RewordDialog';
import { ThreadRow, type ThreadActions } from './ThreadRow';

export interface ListActions extends Omit<ThreadActions, 'reword' | 'remove'> {
  saveText: (id: string, text: string) => Promise<unknown>;
  delete: (id: string) => Promise<unknown>;
}

interface Props {
  threads: Thread<ListedComment>[];
  versionNumber: number;
  selectedId: string | undefined;
  actions: ListActions;
  header?: ReactElement;
  empty: ReactElement;
}

const viewabilityConfig = { itemVisiblePercentThreshold: 98 };
const remeasureMs = 80;
const longestSearch = 40;

/** Only the rows near the screen exist, so thousands scroll like a few. */
export function ThreadList({ threads, versionNumber, selectedId, actions, header, empty }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const list = useRef<FlatList<Thread<ListedComment>>>(null);
  const [rewording, setRewording] = useState<ListedComment>();

  const rowActions = useMemo<ThreadActions>(
    () => ({
      ...actions,
      reword: setRewording,
      async remove({ id, text }) {
        const question = {
          title: t('thread.deleteTitle'),
          message: text,
          confirmLabel: t('common:delete'),
          destructive: true,
        };
        if (await confirm(question))
          await actions.delete(id).catch((error) => showToast(errorMessage(error), { tone: 'error' }));
      },
    }),
    [actions, t],
  );

  const inView = useRef(new Set<string>());
  const [noteViewable] = useState(() => ({ viewableItems }: { viewableItems: ViewToken[] }) => {
    inView.current = new Set(viewableItems.map(({ key }) => key));
  });
  const missed = useRef(false);
  const selectedIndex = threads.findIndex(({ comment }) => comment.id === selectedId);
  const isListed = selectedIndex >= 0;
  const reveal = useEffectEvent(() => {
    missed.current = false;
    if (isListed && !inView.current.has(selectedId ?? ''))
      list.current?.scrollToIndex({ index: selectedIndex, animated: false });
    return missed.current;
  });
  // A far row has no place until those before it are measured, so the list approaches it in steps.
  useEffect(() => {
    let tries = 0;
    const timer = setInterval(
      () => (!reveal() || ++tries > longestSearch) && clearInterval(timer),
      remeasureMs,
    );
    return () => clearInterval(timer);
  }, [selectedId, isListed]);

  return (
    <>
      <FlatList
        ref={list}
        testID="threads"
        data={threads}
        extraData={selectedId}
        keyExtractor={({ comment }) => comment.id}
        renderItem={({ item }) => (
          <ThreadRow
            thread={item}
            versionNumber={versionNumber}
            selected={item.comment.id === selectedId}
            actions={rowActions}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        windowSize={7}
        viewabilityConfig={viewabilityConfig}
        onViewableItemsChanged={noteViewable}
        onScrollToIndexFailed={({ index, averageItemLength }) => {
          missed.current = true;
          list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        }}
      />
      {rewording && (
        <RewordDialog
          before={rewording.text}
          onSave={(text) => actions.saveText(rewording.id, text)}
          onClose={() => setRewording(undefined)}
        />
      )}
    </>
  );
}
