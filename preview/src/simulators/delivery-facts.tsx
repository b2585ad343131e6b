import { findOpenTrip, type Delivery, type DeliveryChange } from '@yacht-delivery/contract';
import type { ReactNode } from 'react';
import { useCurrentTimeMs } from '../components/use-current-time.ts';
import {
  FAILURE_LABELS,
  formatAge,
  formatDestination,
  formatTime,
  formatWindow,
  LOCATION_PROBLEMS,
} from './labels.ts';

function Fact({ name, children }: { name: string; children: ReactNode }) {
  return (
    <div role="group" aria-label={name}>
      <dt>{name}</dt>
      <dd>{children}</dd>
    </div>
  );
}

function Position({ delivery }: { delivery: Delivery }) {
  const timeMs = useCurrentTimeMs();
  const trip = findOpenTrip(delivery);
  const ping = delivery.latestPing;
  if (!trip) return <span className="muted">Shared only during a trip.</span>;
  return (
    <>
      <p>{ping ? `Updated ${formatAge(timeMs - Date.parse(ping.recordedAt))}` : 'None yet'}</p>
      {ping && <p className="muted">{`${ping.lat.toFixed(5)}, ${ping.lng.toFixed(5)}`}</p>}
      <p className="warning">{LOCATION_PROBLEMS[trip.locationStatus]}</p>
    </>
  );
}

function describeChange(change: DeliveryChange): string {
  const { previousDestination, previousWindow, hasEditedOrderLines, changedBy } = change;
  const parts = [
    previousDestination && `moved it from ${formatDestination(previousDestination)}`,
    previousWindow && 'changed the time window',
    hasEditedOrderLines && 'edited the order',
  ];
  return `The ${changedBy} ${parts.filter(Boolean).join(' and ')}.`;
}

function Changes({ delivery }: { delivery: Delivery }) {
  const { unacknowledgedChanges, changesAcknowledgedAt, timeZone } = delivery;
  if (unacknowledgedChanges.length === 0 && changesAcknowledgedAt) {
    return <>Seen by the driver at {formatTime(changesAcknowledgedAt, timeZone)}</>;
  }
  return (
    <>
      <p className="warning">Not yet seen by the driver</p>
      {unacknowledgedChanges.map((change) => (
        <p key={change.destinationVersion} className="muted">
          {describeChange(change)}
        </p>
      ))}
    </>
  );
}

export function DeliveryFacts({ delivery }: { delivery: Delivery }) {
  const { driver, trips, timeZone, deliveredAt, cancelledAt } = delivery;
  // An arrival during a paused or failed trip says nothing about the next one.
  const arrivedAt = delivery.state === 'assigned' ? null : trips.at(-1)?.arrivedAt;
  const etaAt = findOpenTrip(delivery)?.etaAt;
  const contactDetails = [driver?.phone, driver?.numberPlate].filter(Boolean);
  return (
    <dl className="facts">
      <Fact name="Window">{formatWindow(delivery)}</Fact>
      <Fact name="Driver">
        <p>{driver?.displayName || 'No name given'}</p>
        <p className="muted">{contactDetails.join(' · ')}</p>
      </Fact>
      <Fact name="Position">
        <Position delivery={delivery} />
      </Fact>
      {etaAt && <Fact name="ETA">{formatTime(etaAt, timeZone)}</Fact>}
      {arrivedAt && <Fact name="Arrived">{formatTime(arrivedAt, timeZone)}</Fact>}
      {delivery.destinationVersion > 1 && (
        <Fact name="Changes">
          <Changes delivery={delivery} />
        </Fact>
      )}
      {trips.map(
        ({ id, failureReason, endedAt, note }) =>
          failureReason &&
          endedAt && (
            <Fact key={id} name="Attempt">
              <p className="warning">{`${FAILURE_LABELS[failureReason]} at ${formatTime(endedAt, timeZone)}`}</p>
              <p className="muted">{note}</p>
            </Fact>
          ),
      )}
      {cancelledAt && <Fact name="Cancelled">{formatTime(cancelledAt, timeZone)}</Fact>}
      {deliveredAt && <Fact name="Delivered">{formatTime(deliveredAt, timeZone)}</Fact>}
    </dl>
  );
}
