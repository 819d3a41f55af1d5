import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

const PAGE_SIZE = 30;

export type PageRange = { limit: number; offset: number };

type LoadPage<Row> = (range: PageRange) => Promise<Row[]>;

export type PagedQueryOptions<Row> = UseInfiniteQueryOptions<Row[], Error, Row[], QueryKey, number>;

/** `data` holds the rows of every loaded page. */
export type PagedQuery<Row> = UseInfiniteQueryResult<Row[]>;

function flattenPages<Row>(data: { pages: Row[][] }): Row[] {
  return data.pages.flat();
}

export function getPagedQueryOptions<Row>(
  queryKey: QueryKey,
  loadPage: LoadPage<Row>,
): PagedQueryOptions<Row> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => loadPage({ limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE,
    select: flattenPages,
    // The previous rows stay on screen while a new filter or search loads.
    placeholderData: keepPreviousData,
  };
}

export function usePagedQuery<Row>(queryKey: QueryKey, loadPage: LoadPage<Row>): PagedQuery<Row> {
  return useInfiniteQuery(getPagedQueryOptions(queryKey, loadPage));
}

export function loadNextPage<Row>(query: PagedQuery<Row>): void {
  if (query.hasNextPage) {
    // By default, fetchNextPage would cancel a refresh that follows a write.
    void query.fetchNextPage({ cancelRefetch: false });
  }
}
