import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

const PAGE_SIZE = 30;

export type PageRange = { limit: number; offset: number };

/** `data` holds the rows of every loaded page. */
export type PagedQuery<Row> = UseInfiniteQueryResult<Row[]>;

function flattenPages<Row>(data: { pages: Row[][] }): Row[] {
  return data.pages.flat();
}

export function usePagedQuery<Row>(
  queryKey: QueryKey,
  loadPage: (range: PageRange) => Promise<Row[]>,
): PagedQuery<Row> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage({ limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE,
    select: flattenPages,
    // The previous rows stay on screen while a new filter or search loads.
    placeholderData: keepPreviousData,
  });
}

export function loadNextPage<Row>(query: PagedQuery<Row>): void {
  if (query.hasNextPage) {
    // By default, fetchNextPage would cancel a refresh that follows a write.
    void query.fetchNextPage({ cancelRefetch: false });
  }
}
