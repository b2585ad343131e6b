import { buildDelivery } from '../../../test/support/sync-fixtures.ts';
import { findNextDelivery, groupDeliveries, isOverdue } from './group-deliveries.ts';

const NOW_MS = Date.parse('2027-06-01T10:00:00Z');

function buildScheduled(id, windowStart, overrides = {}) {
  const windowEnd = new Date(Date.parse(windowStart) + 3_600_000).toISOString();
  return buildDelivery({ id, windowStart, windowEnd, ...overrides });
}

const getIds = (deliveries) => deliveries.map(({ id }) => id);

describe('groupDeliveries', () => {
  test("decides Today by each delivery's own time zone", () => {
    const windowStart = '2027-06-01T22:30:00Z';
    const paris = buildScheduled('paris', windowStart, { timeZone: 'Europe/Paris' });
    const antigua = buildScheduled('antigua', windowStart, { timeZone: 'America/Antigua' });

    const { today, upcoming } = groupDeliveries([paris, antigua], NOW_MS);

    expect([getIds(today), getIds(upcoming)]).toEqual([['antigua'], ['paris']]);
  });

  test('keeps the end of a 25-hour day in Today', () => {
    const delivery = buildScheduled('late', '2027-10-31T23:45:00+01:00');

    const { today } = groupDeliveries([delivery], Date.parse('2027-10-31T00:05:00+02:00'));

    expect(getIds(today)).toEqual(['late']);
  });

  test('lists an overdue delivery of an earlier day in Today', () => {
    const { today } = groupDeliveries([buildScheduled('old', '2027-05-20T08:00:00Z')], NOW_MS);

    expect(getIds(today)).toEqual(['old']);
  });

  test('sorts an overdue delivery above one that opened earlier and is still open', () => {
    const allDay = buildScheduled('allDay', '2027-06-01T06:00:00Z', {
      windowEnd: '2027-06-01T18:00:00Z',
    });
    const overdue = buildScheduled('overdue', '2027-06-01T08:00:00Z');

    expect(getIds(groupDeliveries([allDay, overdue], NOW_MS).today)).toEqual(['overdue', 'allDay']);
  });

  test('sorts windows by instant and not by the text of their offset', () => {
    const second = buildScheduled('second', '2027-06-01T13:00:00Z');
    const first = buildScheduled('first', '2027-06-01T14:00:00+02:00');

    expect(getIds(groupDeliveries([second, first], NOW_MS).today)).toEqual(['first', 'second']);
  });

  test('separates the running trip from the other groups', () => {
    const enRoute = buildScheduled('trip', '2027-06-03T08:00:00Z', { state: 'en_route' });

    expect(groupDeliveries([enRoute], NOW_MS)).toEqual({
      enRoute,
      today: [],
      upcoming: [],
      done: [],
    });
  });

  test('lists delivered and cancelled deliveries in Done, newest first', () => {
    const deliveries = [
      buildDelivery({ id: 'delivered', state: 'delivered', deliveredAt: '2027-06-01T08:00:00Z' }),
      buildDelivery({ id: 'cancelled', state: 'cancelled', cancelledAt: '2027-06-01T09:00:00Z' }),
    ];

    expect(getIds(groupDeliveries(deliveries, NOW_MS).done)).toEqual(['cancelled', 'delivered']);
  });
});

test.each([
  ['assigned', true],
  ['en_route', true],
  ['delivered', false],
  ['cancelled', false],
])('isOverdue for a past window in state %s is %s', (state, expected) => {
  expect(isOverdue(buildScheduled('past', '2027-06-01T08:00:00Z', { state }), NOW_MS)).toBe(
    expected,
  );
});

describe('findNextDelivery', () => {
  test('prefers the running trip to an earlier delivery', () => {
    const earlier = buildScheduled('earlier', '2027-06-01T11:00:00Z');
    const trip = buildScheduled('trip', '2027-06-01T15:00:00Z', { state: 'en_route' });

    expect(findNextDelivery([earlier, trip], NOW_MS)).toBe(trip);
  });

  test("does not offer tomorrow's delivery", () => {
    const tomorrow = buildScheduled('tomorrow', '2027-06-02T08:00:00Z');

    expect(findNextDelivery([tomorrow], NOW_MS)).toBeUndefined();
  });
});
