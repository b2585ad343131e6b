import { auth } from './auth.ts';
import { chat } from './chat.ts';
import { common } from './common.ts';
import { deliveries } from './deliveries.ts';
import { handover } from './handover.ts';
import { notifications } from './notifications.ts';
import { settings } from './settings.ts';
import { stores } from './stores.ts';
import { trip } from './trip.ts';

/** The other languages have this type, so a missing key fails the type check. */
export const en = {
  auth,
  chat,
  common,
  deliveries,
  handover,
  notifications,
  settings,
  stores,
  trip,
};
