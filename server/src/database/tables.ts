import type {
  DeliveryChange,
  DeliveryState,
  Destination,
  FailureReason,
  HandoverType,
  LinkStatus,
  Locale,
  LocationStatus,
  Message,
  OrderLine,
  ProofLine,
  PushPlatform,
  SellerLink,
  Signature,
  TimeWindow,
  TripEndReason,
} from '@yacht-delivery/contract';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../time.ts';

/** Read as `Value` and written as JSON text. */
type Json<Value> = ColumnType<Value, string | Extract<Value, null>, string>;

interface DriversTable {
  id: Generated<string>;
  email: string | null;
  displayName: Generated<string>;
  phone: string | null;
  numberPlate: string | null;
  locale: Generated<Locale>;
  pushToken: string | null;
  pushPlatform: PushPlatform | null;
  createdAt: Timestamp;
}

interface SessionsTable {
  id: Generated<string>;
  driverId: string;
  refreshTokenHash: string;
  expiresAt: Timestamp;
}

interface LoginCodesTable {
  email: string;
  codeHash: string;
  locale: Locale | null;
  failedAttemptCount: number;
  expiresAt: Timestamp;
}

interface RateLimitCountersTable {
  key: string;
  count: number;
  expiresAt: Timestamp;
}

interface SellersTable {
  id: Generated<string>;
  storeName: string;
  storeCode: string;
  email: string;
  phone: string | null;
  apiKeyHash: string;
  createdAt: Timestamp;
}

interface SellerLinksTable {
  id: Generated<string>;
  driverId: string;
  sellerId: string;
  origin: SellerLink['origin'];
  status: LinkStatus;
  wasActive: Generated<boolean>;
  isProfileShared: Generated<boolean>;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

interface DeliveriesTable extends Omit<Destination, 'handoverType'>, TimeWindow {
  id: Generated<string>;
  version: Generated<number>;
  linkId: string;
  sellerId: string;
  driverId: string;
  orderRef: string;
  yachtName: string;
  handoverType: Generated<HandoverType>;
  accessNotes: string;
  recipientName: string | null;
  recipientPhone: string | null;
  timeZone: string;
  orderLines: Json<OrderLine[]>;
  state: Generated<DeliveryState>;
  messageCount: Generated<number>;
  destinationVersion: Generated<number>;
  acknowledgedVersion: Generated<number>;
  changesAcknowledgedAt: Timestamp | null;
  createdAt: Timestamp;
  startedAt: Timestamp | null;
  deliveredAt: Timestamp | null;
  cancelledAt: Timestamp | null;
  completedAt: Timestamp | null;
}

interface DeliveryChangesTable {
  deliveryId: string;
  destinationVersion: number;
  changedAt: Timestamp;
  changedBy: DeliveryChange['changedBy'];
  previousDestination: Json<Destination | null>;
  previousWindow: Json<TimeWindow | null>;
  hasEditedOrderLines: boolean;
}

interface CrewTokensTable {
  id: Generated<string>;
  deliveryId: string;
  tokenHash: string;
  displayName: string | null;
  revokedAt: Timestamp | null;
}

interface TripsTable {
  id: string;
  sequence: GeneratedAlways<string>;
  deliveryId: string;
  driverId: string;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  endReason: TripEndReason | null;
  failureReason: FailureReason | null;
  note: string | null;
  locationStatus: LocationStatus;
  etaAt: Timestamp | null;
  arrivedAt: Timestamp | null;
}

interface LocationPingsTable {
  id: string;
  deliveryId: string;
  lat: number;
  lng: number;
  accuracyM: number;
  speedMps: number | null;
  recordedAt: Timestamp;
}

interface MessagesTable extends Omit<Message, 'id'> {
  id: Generated<string>;
}

interface ProofsTable {
  deliveryId: string;
  id: string;
  signedName: string;
  signature: Json<Signature>;
  lines: Json<ProofLine[]>;
  discrepancyCount: number;
  lat: number | null;
  lng: number | null;
  isAfterCancellation: boolean;
  capturedAt: Timestamp;
  receivedAt: Timestamp;
  photoReceivedAt: Timestamp | null;
}

export interface Tables {
  drivers: DriversTable;
  sessions: SessionsTable;
  loginCodes: LoginCodesTable;
  rateLimitCounters: RateLimitCountersTable;
  sellers: SellersTable;
  sellerLinks: SellerLinksTable;
  deliveries: DeliveriesTable;
  deliveryChanges: DeliveryChangesTable;
  crewTokens: CrewTokensTable;
  trips: TripsTable;
  locationPings: LocationPingsTable;
  messages: MessagesTable;
  proofs: ProofsTable;
}
