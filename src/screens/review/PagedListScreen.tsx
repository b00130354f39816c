import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { ROOT_CONTENT_STYLE } from '../../components/layout/Screen';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ListGroupItem } from '../../components/list/ListGroup';
import { Spinner } from '../../components/Spinner';
import { QueryFallback, type QueryStatus } from '../../components/states/QueryFallback';
import { useRefreshControl } from '../../hooks/useRefreshControl';

interface PagedQuery extends QueryStatus {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): { unwrap(): Promise<unknown> };
}

interface PagedListScreenProps<T> {
  query: PagedQuery;
  /** Undefined until the first page has loaded. */
  items: T[] | undefined;
  header: ReactElement;
  emptyState: ReactElement;
  getItemKey(item: T): string;
  renderItem(item: T): ReactElement;
}

/** A tab's screen with a virtualized list that loads its next page on scroll. */
export function PagedListScreen<T>({
  query,
  items,
  header,
  emptyState,
  getItemKey,
  renderItem,
}: PagedListScreenProps<T>): ReactElement {
  const refreshControl = useRefreshControl(() => query.refetch().unwrap());
  // A row that moves between two page requests arrives in both pages.
  const uniqueItems = [...new Map(items?.map((item) => [getItemKey(item), item])).values()];
  const hasMorePages = items !== undefined && query.hasNextPage;

  function loadNextPage(): void {
    if (hasMorePages && !query.isFetching && query.error === undefined) query.fetchNextPage();
  }

  return (
    <ScreenFrame>
      <FlatList
        data={uniqueItems}
        keyExtractor={getItemKey}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        windowSize={7}
        contentContainerStyle={ROOT_CONTENT_STYLE}
        onEndReached={loadNextPage}
        ListHeaderComponent={<Header>{header}</Header>}
        ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={
          hasMorePages ? (
            <Footer>
              {query.error === undefined ? (
                <Spinner />
              ) : (
                <QueryFallback query={{ ...query, refetch: query.fetchNextPage }} />
              )}
            </Footer>
          ) : null
        }
        renderItem={({ item, index }) => (
          <ListGroupItem $isFirst={index === 0} $isLast={index === uniqueItems.length - 1}>
            {renderItem(item)}
          </ListGroupItem>
        )}
      />
    </ScreenFrame>
  );
}

const Header = styled.View`
  gap: 10px;
  margin-bottom: 10px;
`;

const Footer = styled.View`
  margin-top: 16px;
`;
