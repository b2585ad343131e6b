import { z } from 'zod';
import { deliveryStateSchema } from './delivery-machine.ts';
import { driverProfileSchema } from './driver.ts';
import { locationPingSchema } from './ping.ts';
import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from './primitives.ts';
import { proofSummarySchema } from './proof.ts';
import { sellerProfileSchema } from './seller.ts';
import { tripSchema } from './trip.ts';

export const handoverTypeSchema = z
  .enum(['berth', 'tender'])
  .describe('With "tender", berth and its coordinates name the landing point.');
export type HandoverType = z.infer<typeof handoverTypeSchema>;

const orderLineSchema = z.object({
  id: idSchema,
  name: z.string(),
  quantity: z.int(),
  unit: z.string(),
  note: z.string().nullable(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

const destinationSchema = z.object({
  marina: z.string(),
  berth: z.string(),
  berthLat: latitudeSchema,
  berthLng: longitudeSchema,
  gateLat: latitudeSchema.nullable(),
  gateLng: longitudeSchema.nullable(),
  handoverType: handoverTypeSchema,
});
export type Destination = z.infer<typeof destinationSchema>;

const timeWindowSchema = z.object({ windowStart: timestampSchema, windowEnd: timestampSchema });
export type TimeWindow = z.infer<typeof timeWindowSchema>;

const deliveryChangeSchema = z.object({
  destinationVersion: z.int().describe('The version that this change produced.'),
  changedAt: timestampSchema,
  changedBy: z.enum(['seller', 'crew']),
  previousDestination: destinationSchema.nullable().describe('Null when unchanged.'),
  previousWindow: timeWindowSchema.nullable().describe('Null when unchanged.'),
  hasEditedOrderLines: z.boolean(),
});
export type DeliveryChange = z.infer<typeof deliveryChangeSchema>;

export const deliverySchema = z.object({
  id: idSchema,
  version: z.int().describe('Increases with every change except a ping, message or profile edit.'),
  sellerId: idSchema,
  driverId: idSchema,
  seller: sellerProfileSchema,
  driver: driverProfileSchema.nullable().describe('Null until the driver requests or accepts.'),
  orderRef: z.string(),
  yachtName: z.string(),
  ...destinationSchema.shape,
  accessNotes: z.string(),
  recipientName: z.string().nullable(),
  recipientPhone: z.string().nullable(),
  ...timeWindowSchema.shape,
  timeZone: z.string(),
  orderLines: z.array(orderLineSchema),
  state: deliveryStateSchema,
  sharingActive: z.boolean().describe('True exactly while state is en_route.'),
  createdAt: timestampSchema,
  startedAt: timestampSchema.nullable().describe('The start of the first trip.'),
  deliveredAt: timestampSchema.nullable(),
  cancelledAt: timestampSchema.nullable(),
  trips: z.array(tripSchema).describe('Every trip and failed attempt, oldest first.'),
  latestPing: locationPingSchema.nullable().describe('Of the open trip. Null unless en_route.'),
  proof: proofSummarySchema.nullable(),
  messageCount: z.int().describe('Equals the sequence of the newest message.'),
  destinationVersion: z
    .int()
    .describe('Starts at 1. Increases when the destination, time window or order lines change.'),
  unacknowledgedChanges: z.array(deliveryChangeSchema).describe('Oldest first.'),
  changesAcknowledgedAt: timestampSchema.nullable().describe('The latest acknowledgement.'),
});
export type Delivery = z.infer<typeof deliverySchema>;
