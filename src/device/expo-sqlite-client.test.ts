import { createExpoSqliteClient } from './expo-sqlite-client';

function prepareStatement(rows = []) {
  const result = { changes: 2, lastInsertRowId: 7 };
  const nativeStatement = {
    executeSync: jest.fn(() => ({ ...result, getAllSync: () => rows })),
    executeForRawResultSync: () => ({ ...result, getAllSync: () => rows.map(Object.values) }),
    finalizeSync: jest.fn(),
  };
  const client = createExpoSqliteClient({ prepareSync: () => nativeStatement });
  return { nativeStatement, statement: client.prepareSync('SELECT name FROM cities') };
}

it('passes the parameters to the native statement', () => {
  const { nativeStatement, statement } = prepareStatement();

  statement.executeSync(['Pune', 1]);

  expect(nativeStatement.executeSync).toHaveBeenCalledWith(['Pune', 1]);
});

it('returns the change count and the last inserted row id', () => {
  const { statement } = prepareStatement();

  expect(statement.executeSync([])).toMatchObject({ changes: 2, lastInsertRowId: 7 });
});

it('returns raw rows as arrays', () => {
  const { statement } = prepareStatement([{ name: 'Pune' }, { name: 'Delhi' }]);

  expect(statement.executeForRawResultSync([]).getAllSync()).toEqual([['Pune'], ['Delhi']]);
});

it('returns the first row', () => {
  const { statement } = prepareStatement([{ name: 'Pune' }, { name: 'Delhi' }]);

  expect(statement.executeSync([]).getFirstSync()).toEqual({ name: 'Pune' });
});

it('returns null as the first row of an empty result', () => {
  const { statement } = prepareStatement([]);

  expect(statement.executeSync([]).getFirstSync()).toBeNull();
});

it('finalizes the native statement after each execution', () => {
  const { nativeStatement, statement } = prepareStatement();

  statement.executeSync([]);
  statement.executeForRawResultSync([]);

  expect(nativeStatement.finalizeSync).toHaveBeenCalledTimes(2);
});

it('finalizes the native statement when execution throws', () => {
  const { nativeStatement, statement } = prepareStatement();
  nativeStatement.executeSync.mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  expect(() => statement.executeSync([])).toThrow('database or disk is full');
  expect(nativeStatement.finalizeSync).toHaveBeenCalledTimes(1);
});
