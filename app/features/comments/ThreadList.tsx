import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@components/Button';
import { confirm } from '@components/confirm';
import { showToast } from '@components/toast';
import type { Thread } from '@core/review/threads';
import { errorMessage } from '@features/api/ApiError';
import type { ListedComment } from './CommentWords';
import { RewordDialog } from './RewordDialog';
import { ThreadRow, type ThreadActions } from './ThreadRow';
import { useRevealing } from './useRevealing';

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

/** Only the rows near the screen exist, so thousands scroll like a few. */
export function ThreadList({ threads, versionNumber, selectedId, actions, header, empty }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const { skipped, showAll, lookedAt, listKey, listProps } = useRevealing(threads, selectedId);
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

  return (
    <>
      <FlatList
        key={listKey}
        {...listProps}
        testID="threads"

        keyExtractor={({ comment }) => comment.id}
        renderItem={({ item }) => (
          <ThreadRow
            thread={item}
            versionNumber={versionNumber}
            selected={item.comment.id === selectedId}
            lookedAt={lookedAt.has(item.comment.id)}
            actions={rowActions}
          />
        )}
        ListHeaderComponent={
          skipped > 0 ? (
            <Button
              variant="plain"
              icon="arrow-up"
              label={t('list.earlier', { count: skipped })}
              onPress={showAll}
            />
          ) : (
            header
          )
        }
        ListEmptyComponent={empty}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        windowSize={9}
        // Small batches fit into a frame.
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={16}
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
