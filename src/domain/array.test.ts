import { createRange, getCyclicItem, getItem } from './array';

const ITEMS = ['a', 'b', 'c'];

describe('getItem', () => {
  it('returns the item at index', () => {
    expect(getItem(ITEMS, 1)).toBe('b');
  });

  it('returns a falsy item', () => {
    expect(getItem([0], 0)).toBe(0);
  });

  it.each([-1, 3, 0.5])('throws for index %d', (index) => {
    expect(() => getItem(ITEMS, index)).toThrow(`index must be in [0, 3), received ${index}`);
  });
});

describe('getCyclicItem', () => {
  it.each([
    [2, 'c'],
    [3, 'a'],
    [-1, 'c'],
    [-5, 'b'],
  ])('maps index %d to item %s', (index, expectedItem) => {
    expect(getCyclicItem(ITEMS, index)).toBe(expectedItem);
  });
});

describe('createRange', () => {
  it('counts from 0 to length - 1', () => {
    expect(createRange(3)).toEqual([0, 1, 2]);
  });
});
