import type { Page } from '@tapak/core/api/paging';
import type { ApiRequest } from './sendRequest';

type Cursor = string | null;

interface PagedEndpointOptions {
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam(lastPage: Page<unknown>): Cursor;
  };
  query(request: { queryArg: object | void; pageParam: Cursor }): ApiRequest;
}

/** The `infiniteQueryOptions` of every list. The page parameter is the `cursor`. */
export const CURSOR_PAGING: PagedEndpointOptions['infiniteQueryOptions'] = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.next,
};

/** The options of a list endpoint that sends its argument as query parameters. */
export function createPagedEndpoint(url: string): PagedEndpointOptions {
  return {
    infiniteQueryOptions: CURSOR_PAGING,
    query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
  };
}

/** The items of every page that has loaded. */
export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
