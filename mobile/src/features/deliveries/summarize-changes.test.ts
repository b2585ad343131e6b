import { buildDelivery, TIMESTAMP } from '../../../test/support/sync-fixtures.ts';
import { summarizeChanges } from './summarize-changes.ts';

function buildMove(previousFields) {
  return {
    destinationVersion: 2,
    changedAt: TIMESTAMP,
    changedBy: 'crew',
    previousDestination: buildDelivery(previousFields),
    previousWindow: null,
    hasEditedOrderLines: false,
  };
}

test('compares the current berth with the last acknowledged one after two moves', () => {
  const unacknowledgedChanges = [buildMove({ berth: 'A1' }), buildMove({ berth: 'A2' })];

  const summary = summarizeChanges(buildDelivery({ berth: 'A3', unacknowledgedChanges }));

  expect(summary.previousDestination.berth).toBe('A1');
});

test('reports no move when the yacht returned to its berth', () => {
  const unacknowledgedChanges = [buildMove({ berth: 'A1' }), buildMove({ berth: 'A2' })];

  const summary = summarizeChanges(buildDelivery({ berth: 'A1', unacknowledgedChanges }));

  expect(summary).toMatchObject({ hasMoved: false, previousDestination: null });
});

test('reports a move when only the coordinates changed', () => {
  const unacknowledgedChanges = [buildMove({ berthLat: 43.5 })];

  const summary = summarizeChanges(buildDelivery({ unacknowledgedChanges }));

  expect(summary).toMatchObject({ hasMoved: true, previousDestination: null });
});

test('does not report a new gate as a move', () => {
  const delivery = buildDelivery({
    gateLat: 43.5,
    gateLng: 7.1,
    unacknowledgedChanges: [buildMove({})],
  });

  expect(summarizeChanges(delivery)).toMatchObject({ hasMoved: false, hasGateChanged: true });
});

test('returns null for a completed delivery', () => {
  const unacknowledgedChanges = [buildMove({ berth: 'A1' })];

  expect(summarizeChanges(buildDelivery({ state: 'delivered', unacknowledgedChanges }))).toBeNull();
});
