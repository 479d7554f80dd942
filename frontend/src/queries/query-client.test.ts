import { queryClient, refreshQueries } from './query-client';

it('leaves a prefetch stale when a change comes before its reply', async () => {
  const queryKey = ['prefetched'];
  queryClient.setQueryData(queryKey, 'saved');
  void queryClient.prefetchQuery({ queryKey, queryFn: async () => 'from before the change' });

  await refreshQueries({ queryKey });

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: 'from before the change',
    isInvalidated: true,
  });
  queryClient.clear();
});
