import type { Delivery, DeliveryUpdate, Destination, TimeWindow } from '@yacht-delivery/contract';
import { isDeepStrictEqual } from 'node:util';
import type { PrincipalOf } from '../auth/principal.ts';
import type { TransactionContext } from '../database/transaction.ts';
import { HttpError } from '../http/http-error.ts';
import { enqueueDeliveryWebhook } from '../webhooks/webhook-events.ts';
import { assertOpen, type DeliveryRecord } from './delivery-access.ts';
import { enqueueDeliveryPush, saveDelivery } from './delivery-events.ts';
import { normalizeOrderLine, parseTimeWindow, serializeOrderLines } from './delivery-input.ts';
import { getDelivery } from './delivery-queries.ts';

type EditorRole = PrincipalOf<'seller' | 'crew'>['role'];

function pickDestination(delivery: Delivery): Destination {
  const { marina, berth, berthLat, berthLng, gateLat, gateLng, handoverType } = delivery;
  return { marina, berth, berthLat, berthLng, gateLat, gateLng, handoverType };
}

function pickTimeWindow({ windowStart, windowEnd }: Delivery): TimeWindow {
  return { windowStart, windowEnd };
}

/** Returns the columns whose value differs from the stored one. */
function getChangedColumns(current: Delivery, { orderLines, ...fields }: DeliveryUpdate) {
  const normalizedFields = { ...fields, ...parseTimeWindow({ ...current, ...fields }) };
  const changedEntries = Object.entries(normalizedFields).filter(
    ([name, value]) => value !== current[name as keyof typeof fields],
  );
  const hasEditedOrderLines =
    orderLines !== undefined &&
    !isDeepStrictEqual(
      orderLines.map(normalizeOrderLine),
      current.orderLines.map(normalizeOrderLine),
    );
  return {
    ...(Object.fromEntries(changedEntries) as typeof fields),
    ...(hasEditedOrderLines && { orderLines: serializeOrderLines(orderLines) }),
  };
}

/** Returns `previous` as JSON when `columns` replaces any of its fields, and otherwise null. */
function serializeIfChanged(previous: object, columns: object): string | null {
  return Object.keys(previous).some((name) => name in columns) ? JSON.stringify(previous) : null;
}

/** Stores a change that the driver must acknowledge, if any. Returns the destination version. */
async function recordChange(
  context: TransactionContext,
  current: Delivery,
  columns: object,
  changedBy: EditorRole,
): Promise<number> {
  const change = {
    previousDestination: serializeIfChanged(pickDestination(current), columns),
    previousWindow: serializeIfChanged(pickTimeWindow(current), columns),
    hasEditedOrderLines: 'orderLines' in columns,
  };
  if (!Object.values(change).some(Boolean)) return current.destinationVersion;
  const destinationVersion = current.destinationVersion + 1;
  await context.transaction
    .insertInto('deliveryChanges')
    .values({
      ...change,
      deliveryId: current.id,
      destinationVersion,
      changedBy,
      changedAt: context.now,
    })
    .execute();
  return destinationVersion;
}

export async function editDelivery(
  context: TransactionContext,
  delivery: DeliveryRecord,
  role: EditorRole,
  update: DeliveryUpdate,
): Promise<void> {
  assertOpen(delivery);
  const current = await getDelivery(context.transaction, delivery.id);
  const columns = getChangedColumns(current, update);
  if (Object.keys(columns).length === 0) return;
  if (role === 'crew' && 'marina' in columns) {
    throw new HttpError('forbidden', 'marina can be changed only by the seller');
  }

  const destinationVersion = await recordChange(context, current, columns, role);
  await saveDelivery(context, delivery, { ...columns, destinationVersion });
  await enqueueDeliveryWebhook(context, delivery, 'delivery.updated', { destinationVersion });
  if (destinationVersion > current.destinationVersion) {
    await enqueueDeliveryPush(context, delivery, 'delivery_changed');
  }
}

/** Acknowledges the changes up to `destinationVersion`. Later ones stay flagged. */
export async function acknowledgeChanges(
  context: TransactionContext,
  delivery: DeliveryRecord,
  destinationVersion: number,
): Promise<void> {
  if (destinationVersion > delivery.destinationVersion) {
    const message = `destinationVersion must be at most ${delivery.destinationVersion}, received ${destinationVersion}`;
    throw new HttpError('validation_failed', message);
  }
  if (destinationVersion <= delivery.acknowledgedVersion) return;
  await saveDelivery(context, delivery, {
    acknowledgedVersion: destinationVersion,
    changesAcknowledgedAt: context.now,
  });
  await enqueueDeliveryWebhook(context, delivery, 'delivery.acknowledged', { destinationVersion });
}
