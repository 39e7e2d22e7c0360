import type { ApiRequest } from './baseApi';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PageCursor = string | null;

/** The options of an infinite query over a list endpoint. `buildRequest` omits the cursor. */
export function definePagedQuery<Arg>(buildRequest: (arg: Arg) => ApiRequest) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage: Page<unknown>): PageCursor => lastPage.nextCursor,
    },
    query({ queryArg, pageParam }: { queryArg: Arg; pageParam: PageCursor }): ApiRequest {
      const request = buildRequest(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam ?? undefined } };
    },
  };
}
