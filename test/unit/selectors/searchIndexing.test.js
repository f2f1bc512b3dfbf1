import { buildProducer } from '@kantari/core/test/builders';

import { searchProducers, startSearchIndexing } from '../../../src/redux/selectors/producers';

const buildProducers = () => [
  ...Array.from({ length: 600 }, () => buildProducer()),
  buildProducer({ name: 'Ελένη Μάρκου' }),
];

describe('search indexing', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('lets a search find a producer that it has not reached', () => {
    const producers = buildProducers();
    startSearchIndexing(producers);
    jest.runOnlyPendingTimers();

    expect(searchProducers(producers, 'markou')).toMatchObject([{ name: 'Ελένη Μάρκου' }]);
  });

  it('ends after three batches for 601 producers', () => {
    startSearchIndexing(buildProducers());

    const timerCounts = [1, 2, 3].map(() => {
      jest.runOnlyPendingTimers();
      return jest.getTimerCount();
    });

    expect(timerCounts).toEqual([1, 1, 0]);
  });

  it('leaves no timer once cancelled', () => {
    const cancelIndexing = startSearchIndexing(buildProducers());
    jest.runOnlyPendingTimers();

    cancelIndexing();

    expect(jest.getTimerCount()).toBe(0);
  });
});
