import { mapInBatches } from './mapInBatches';

test('results are in the order of the items', async () => {
  expect(await mapInBatches([1, 2, 3], item => item * 2, { batchSize: 2 })).toEqual([2, 4, 6]);
});

test('progress is reported after each batch', async () => {
  const onProgress = jest.fn();

  await mapInBatches([1, 2, 3, 4], item => item, { batchSize: 3, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.75], [1]]);
});

test('a pending timer runs between two batches', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await mapInBatches(['first', 'second'], item => events.push(item), { batchSize: 1 });

  expect(events).toEqual(['first', 'timer', 'second']);
});
