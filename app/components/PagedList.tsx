import { useState, type ComponentProps, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { Loading } from './EmptyState';
import { QueryState } from './QueryState';
import { RefreshControl } from './RefreshControl';

interface Props<Item> {
  /** From `useApiList(…, { onDemand: true })`. */
  list: ComponentProps<typeof QueryState<Item[]>>['query'] & { hasNextPage: boolean; loadMore: () => void };
  renderItem: ListRenderItem<Item>;
  empty?: ReactElement;
}

/** A long list that draws only the rows in view, loads more at its end, and refreshes on a pull. */
export function PagedList<Item extends { id: string }>({ list, renderItem, empty }: Props<Item>) {
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await list.refetch();
    setRefreshing(false);
  }

  return (
    <QueryState query={list}>
      {(items) => (
        <FlatList
          data={items}
          renderItem={renderItem}
          keyExtractor={({ id }) => id}
          windowSize={7}
          onEndReached={list.loadMore}
          ListFooterComponent={list.hasNextPage && !list.error ? <Loading /> : null}
          ListEmptyComponent={empty}
          refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
