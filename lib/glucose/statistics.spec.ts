import { expect, it } from 'vitest';
import { median } from './statistics';

it('takes the middle value, or the mean of the middle two', () => {
  expect(
    [
      [100, 9, 20],
      [40, 100, 9, 20],
    ].map(median),
  ).toEqual([20, 30]);
});
