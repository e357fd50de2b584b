import { openSqlJsDatabase } from '../../test/support/test-database';
import { createSqlJsClient } from './sql-js-client';

it('executes a prepared statement after the database is exported', async () => {
  const file = await openSqlJsDatabase();
  const statement = createSqlJsClient(file).prepareSync('SELECT ? AS value');
  statement.executeSync([1]);

  file.export();

  expect(statement.executeSync([2]).getAllSync()).toEqual([{ value: 2 }]);
});

it('frees the statement when its execution fails', async () => {
  const file = await openSqlJsDatabase();
  const prepareSpy = jest.spyOn(file, 'prepare');
  const statement = createSqlJsClient(file).prepareSync('SELECT json(?)');

  expect(() => statement.executeSync(['{'])).toThrow('malformed JSON');
  expect(() => prepareSpy.mock.results[0]?.value.step()).toThrow('Statement closed');
});
