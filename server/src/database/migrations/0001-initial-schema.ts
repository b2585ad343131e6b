export const INITIAL_SCHEMA = `
create table drivers (
  id uuid primary key default gen_random_uuid(),
  email text unique, -- null after account deletion
  display_name text not null default '',
  phone text,
  number_plate text,
  locale text not null default 'en',
  push_token text,
  push_platform text check (push_platform in ('ios', 'android')),
  created_at timestamptz not null
);
-- A token can exceed the size of a B-tree entry.
create index drivers_push_token on drivers using hash (push_token);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null unique references drivers,
  refresh_token_hash text not null unique,
  expires_at timestamptz not null
);

create table login_codes (
  email text primary key,
  code_hash text not null,
  locale text,
  failed_attempt_count integer not null,
  expires_at timestamptz not null
);

create table rate_limit_counters (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);

create table sellers (
  id uuid primary key default gen_random_uuid(),
  store_name text not null,
  store_code text not null unique,
  email text not null unique,
  phone text,
  api_key_hash text not null unique,
  created_at timestamptz not null
);

create table seller_links (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null references drivers,
  seller_id uuid not null references sellers,
  origin text not null check (origin in ('invite', 'request')),
  status text not null check (status in ('pending', 'active', 'declined', 'removed')),
  was_active boolean not null default false,
  is_profile_shared boolean not null default false,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (driver_id, seller_id)
);
create index seller_links_page on seller_links (seller_id, created_at, id);

create table deliveries (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  link_id uuid not null references seller_links,
  seller_id uuid not null references sellers,
  driver_id uuid not null references drivers,
  order_ref text not null,
  yacht_name text not null,
  marina text not null,
  berth text not null,
  berth_lat double precision not null,
  berth_lng double precision not null,
  gate_lat double precision,
  gate_lng double precision,
  handover_type text not null default 'berth' check (handover_type in ('berth', 'tender')),
  access_notes text not null,
  recipient_name text,
  recipient_phone text,
  window_start timestamptz not null,
  window_end timestamptz not null,
  time_zone text not null,
  order_lines jsonb not null,
  state text not null default 'assigned'
    check (state in ('assigned', 'en_route', 'delivered', 'cancelled')),
  message_count integer not null default 0,
  destination_version integer not null default 1,
  acknowledged_version integer not null default 1,
  changes_acknowledged_at timestamptz,
  created_at timestamptz not null,
  started_at timestamptz,
  delivered_at timestamptz,
  cancelled_at timestamptz,
  completed_at timestamptz -- server time of the proof or cancellation, whichever is later
);
create unique index deliveries_unique_order_ref on deliveries (seller_id, order_ref)
  where state <> 'cancelled';
create index deliveries_order_ref on deliveries (seller_id, order_ref);
create index deliveries_page on deliveries (seller_id, created_at, id);
create index deliveries_state_page on deliveries (seller_id, state, created_at, id);
create index deliveries_driver on deliveries (driver_id, completed_at);

create table delivery_changes (
  delivery_id uuid not null references deliveries on delete cascade,
  destination_version integer not null,
  changed_at timestamptz not null,
  changed_by text not null check (changed_by in ('seller', 'crew')),
  previous_destination jsonb,
  previous_window jsonb,
  has_edited_order_lines boolean not null,
  primary key (delivery_id, destination_version)
);

create table crew_tokens (
  id uuid primary key default gen_random_uuid(),
  delivery_id uuid not null references deliveries on delete cascade,
  token_hash text not null unique,
  display_name text,
  revoked_at timestamptz
);
create index crew_tokens_delivery on crew_tokens (delivery_id);

create table trips (
  id uuid primary key,
  sequence bigint generated always as identity,
  delivery_id uuid not null references deliveries on delete cascade,
  driver_id uuid not null references drivers,
  started_at timestamptz not null,
  ended_at timestamptz check (ended_at >= started_at),
  end_reason text check (end_reason in ('paused', 'failed', 'timeout', 'delivered', 'cancelled')),
  failure_reason text,
  note text,
  location_status text not null,
  eta_at timestamptz,
  arrived_at timestamptz,
  check ((ended_at is null) = (end_reason is null))
);
create unique index trips_one_open_per_driver on trips (driver_id) where ended_at is null;
create index trips_delivery on trips (delivery_id, sequence);

create table location_pings (
  id uuid primary key,
  delivery_id uuid not null references deliveries on delete cascade,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision not null,
  speed_mps double precision,
  recorded_at timestamptz not null
);
create index location_pings_page on location_pings (delivery_id, recorded_at, id);
create index location_pings_retention on location_pings using brin (recorded_at);

create table messages (
  id uuid not null default gen_random_uuid(),
  delivery_id uuid not null references deliveries on delete cascade,
  sequence integer not null,
  client_id uuid not null,
  sender_id uuid not null,
  sender_role text not null check (sender_role in ('driver', 'crew', 'seller')),
  sender_name text,
  body text not null,
  created_at timestamptz not null,
  primary key (delivery_id, sequence),
  unique (delivery_id, sender_id, client_id)
);

create table proofs (
  delivery_id uuid primary key references deliveries on delete cascade,
  id uuid not null,
  signed_name text not null,
  signature jsonb not null,
  lines jsonb not null,
  discrepancy_count integer not null,
  lat double precision,
  lng double precision,
  is_after_cancellation boolean not null,
  captured_at timestamptz not null,
  received_at timestamptz not null,
  photo_received_at timestamptz
);
`;
