import { NETWORK_FAULTS } from '../support/network-faults.ts';

/** A run that misses one of these states proves too little, so it fails. */
const STATE_NAMES = [
  'schedules',
  'steps',
  'schedules with a wrong clock',
  'trips started online',
  'trips started offline',
  'trip starts rejected',
  'trips paused',
  'trips timed out',
  'failed attempts',
  'proofs confirmed online',
  'proofs confirmed offline',
  'proofs delivered',
  'proofs after a cancellation',
  'messages sent',
  'messages failed',
  'messages refused or repeated',
  'pings stored',
  'pings checked for loss',
  'positions seen by crew',
  'fixes outside a trip',
  'launches by the location task',
  'cancellations during a trip',
  'destination changes',
  'changes acknowledged',
  'links removed',
  'deliveries retained',
  'pushes delivered',
  'access tokens refused',
  'sessions revoked',
  'returns after revocation',
  'kills just before a write',
  'kills just after a write',
  'kills during Confirm',
  'failed writes',
  'clock jumps',
  'server restarts',
  ...Object.keys(NETWORK_FAULTS).map((faultName) => `network fault: ${faultName}`),
];

export function createCoverage() {
  const counts = new Map(STATE_NAMES.map((name) => [name, 0]));
  return {
    count: (name, amount = 1) => void counts.set(name, counts.get(name) + amount),
    listUnreachedStates: () => [...counts.keys()].filter((name) => !(counts.get(name) > 0)),
    format: () =>
      [...counts].map(([name, count]) => `${String(count).padStart(8)} ${name}`).join('\n'),
  };
}
