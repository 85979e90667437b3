import { clearPersistedCache, createCachePersistence, ESSENTIAL, serializeCache } from './queryPersister';

const buildQuery = (queryHash, state) => ({ queryHash, state: { dataUpdatedAt: 1, ...state } });
const serializeQueries = (queries) => JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;

it('drops the oldest queries past the size limit', () => {
  const data = 'x'.repeat(250_000);

  const queries = serializeQueries(
    [1, 3, 2].map((dataUpdatedAt) => buildQuery(dataUpdatedAt, { data, dataUpdatedAt })),
  );

  expect(queries.map(({ queryHash }) => queryHash)).toEqual([3, 2]);
});

it('keeps an essential query ahead of newer ones', () => {
  const data = 'x'.repeat(400_000);

  const queries = serializeQueries([
    buildQuery('report', { data, dataUpdatedAt: 2 }),
    { ...buildQuery('roster', { data }), meta: ESSENTIAL },
  ]);

  expect(queries.map(({ queryHash }) => queryHash)).toEqual(['roster']);
});

it('keeps the first four pages of a list', () => {
  const pages = [1, 2, 3, 4, 5];

  const [{ state }] = serializeQueries([buildQuery('list', { data: { pages, pageParams: pages } })]);

  expect(state.data).toEqual({ pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4] });
});

it('stores the data of a failed refetch without its error', () => {
  const [{ state }] = serializeQueries([
    buildQuery('list', { data: 'rows', status: 'error', error: new Error('timeout') }),
  ]);

  expect(state).toMatchObject({ data: 'rows', status: 'success', error: null });
});

it('ignores a write that comes after the cache was cleared', async () => {
  const { options, start } = createCachePersistence('member-1');
  start();
  await clearPersistedCache('member-1');

  await options.persister.persistClient({ clientState: { queries: [] } });

  expect(await options.persister.restoreClient()).toBeUndefined();
});
