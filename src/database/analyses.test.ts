import { buildAnalysis } from '../../test/support/builders';
import { createTestDatabase } from '../../test/support/test-database';
import { deleteAnalysis, getAnalysis, listAnalyses, saveAnalyses, saveAnalysis } from './analyses';
import type { Database } from './database';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('returns a saved analysis with its windows', () => {
  const analysis = buildAnalysis();

  saveAnalysis(database, analysis);

  expect(getAnalysis(database, analysis.id)).toEqual(analysis);
});

it('lists the newest analysis first', () => {
  saveAnalyses(
    database,
    [2, 3, 1].map((createdAt) => buildAnalysis({ createdAt })),
  );

  expect(listAnalyses(database, 9).map(({ createdAt }) => createdAt)).toEqual([3, 2, 1]);
});

it('omits the oldest analyses beyond the limit', () => {
  saveAnalyses(database, [buildAnalysis({ createdAt: 1 }), buildAnalysis({ createdAt: 2 })]);

  expect(listAnalyses(database, 1)).toMatchObject([{ createdAt: 2 }]);
});

it('deletes only the analysis with the given id', () => {
  saveAnalyses(database, [buildAnalysis({ id: 'deleted' }), buildAnalysis({ id: 'kept' })]);

  deleteAnalysis(database, 'deleted');

  expect(listAnalyses(database, 9)).toMatchObject([{ id: 'kept' }]);
});
