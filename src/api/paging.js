/** Options for `useInfiniteQuery` over an endpoint that returns `{items, nextCursor}`. */
export function buildPagedQuery(api, url, params) {
  return {
    queryFn: ({ pageParam, signal }) =>
      api.get(url, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Merges `changes` into the row `id` of every cached list under `queryKey`. */
export function updateCachedRow(queryClient, queryKey, id, changes) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt } = query.state;
    if (data) {
      const pages = data.pages.map((page) => ({
        ...page,
        items: page.items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
      }));
      queryClient.setQueryData(query.queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt });
    }
  }
}
