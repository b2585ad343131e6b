import type { DeliveryCreation } from '@yacht-delivery/contract';

export const DEMO_DRIVER_EMAIL = 'driver@example.com';
export const DEMO_TIME_ZONE = 'Europe/Paris';

// The phone numbers are in the French ranges reserved for fiction: 04 65 71 and 06 39 98.
export const DEMO_DRIVER_PROFILE = {
  displayName: 'Léo Martin',
  phone: '+33 6 39 98 01 10',
  numberPlate: 'GH-482-LM',
};

export const DEMO_SELLERS = {
  provisions: {
    storeName: 'Riviera Provisions',
    email: 'provisions@example.com',
    phone: '+33 4 65 71 20 41',
  },
  wine: { storeName: 'Cave du Port', email: 'cave@example.com', phone: '+33 4 65 71 03 18' },
  chandlery: {
    storeName: 'Azur Chandlery',
    email: 'chandlery@example.com',
    phone: '+33 4 65 71 07 70',
  },
  flowers: {
    storeName: 'Marché Flowers',
    email: 'flowers@example.com',
    phone: '+33 4 65 71 05 52',
  },
  linen: { storeName: 'Yacht Linen Co.', email: 'linen@example.com', phone: '+33 4 65 71 09 64' },
};

export interface DemoOrder extends Omit<
  DeliveryCreation,
  'driverId' | 'windowStart' | 'windowEnd' | 'timeZone'
> {
  seller: keyof typeof DEMO_SELLERS;
}

export const DEMO_ORDERS = {
  aurora: {
    seller: 'provisions',
    orderRef: 'RP-2041',
    yachtName: 'Aurora',
    marina: 'Port Vauban',
    berth: 'B12',
    berthLat: 43.5871,
    berthLng: 7.1284,
    gateLat: 43.5882,
    gateLng: 7.1262,
    accessNotes:
      'North gate, code 4471. Trolleys are by the harbour office. Ring at the passerelle.',
    recipientName: 'Chief stewardess',
    recipientPhone: '+33 6 39 98 12 12',
    orderLines: [
      { name: 'Wild sea bass', quantity: 3, unit: 'kg', note: 'Keep on ice' },
      { name: 'Provence rosé', quantity: 6, unit: 'btl' },
      { name: 'Still water, 1 L', quantity: 4, unit: 'case' },
      { name: 'Menton lemons', quantity: 2, unit: 'kg' },
      { name: 'Burrata', quantity: 8, unit: 'pc', note: 'Keep chilled' },
    ],
  },
  blueHorizon: {
    seller: 'wine',
    orderRef: 'CP-318',
    yachtName: 'Blue Horizon',
    marina: 'Port Vauban',
    berth: 'E4',
    berthLat: 43.5877,
    berthLng: 7.12964,
    accessNotes: 'Park by the fuel dock. Shoes off before boarding.',
    recipientName: 'Bosun',
    recipientPhone: '+33 6 39 98 04 04',
    orderLines: [
      { name: 'Champagne brut', quantity: 12, unit: 'btl', note: 'Fragile' },
      { name: 'Chablis premier cru', quantity: 6, unit: 'btl' },
      { name: 'Tonic water', quantity: 2, unit: 'case' },
    ],
  },
  ladyMarlin: {
    seller: 'provisions',
    orderRef: 'RP-2044',
    yachtName: 'Lady Marlin',
    marina: 'Golfe-Juan',
    berth: '19',
    berthLat: 43.5656,
    berthLng: 7.07625,
    accessNotes: 'Use the barrier intercom and give the yacht’s name.',
    recipientName: 'Chef',
    recipientPhone: '+33 6 39 98 27 27',
    orderLines: [
      { name: 'Beef fillet', quantity: 4, unit: 'kg', note: 'Keep chilled' },
      { name: 'Heirloom tomatoes', quantity: 5, unit: 'kg' },
      { name: 'Sourdough loaf', quantity: 6, unit: 'pc' },
    ],
  },
  halcyon: {
    seller: 'chandlery',
    orderRef: 'AC-774',
    yachtName: 'Halcyon',
    marina: 'Port Vauban',
    berth: 'Tender dock',
    berthLat: 43.5861,
    berthLng: 7.12637,
    handoverType: 'tender',
    accessNotes: 'The yacht is at anchor. Call ten minutes ahead and the tender will meet you.',
    recipientName: 'First officer',
    recipientPhone: '+33 6 39 98 55 08',
    orderLines: [
      { name: 'Mooring line, 24 mm', quantity: 40, unit: 'm' },
      { name: 'Teak cleaner, 5 L', quantity: 2, unit: 'can' },
    ],
  },
  sirocco: {
    seller: 'chandlery',
    orderRef: 'AC-781',
    yachtName: 'Sirocco',
    marina: 'Port Canto',
    berth: 'A7',
    berthLat: 43.5422,
    berthLng: 7.03155,
    accessNotes: 'Show the gate card at the east entrance.',
    recipientName: 'Engineer',
    orderLines: [
      { name: 'Fender cover, navy', quantity: 8, unit: 'pc' },
      { name: 'Fuel filter', quantity: 4, unit: 'pc' },
    ],
  },
  belleEtoile: {
    seller: 'flowers',
    orderRef: 'MF-96',
    yachtName: 'Belle Étoile',
    marina: 'Port Vauban',
    berth: 'Quai d’Honneur 3',
    berthLat: 43.5867,
    berthLng: 7.13088,
    accessNotes: 'Security checks every vehicle at the quay entrance.',
    recipientName: 'Second stewardess',
    orderLines: [
      { name: 'White orchid arrangement', quantity: 3, unit: 'pc', note: 'Keep upright' },
    ],
  },
  calypso: {
    seller: 'provisions',
    orderRef: 'RP-2036',
    yachtName: 'Calypso',
    marina: 'Port Vauban',
    berth: 'C3',
    berthLat: 43.588,
    berthLng: 7.12716,
    accessNotes: 'North gate, code 4471.',
    recipientName: 'Chef',
    orderLines: [
      { name: 'Croissants', quantity: 24, unit: 'pc' },
      { name: 'Fresh orange juice', quantity: 6, unit: 'L' },
    ],
  },
  seaWhisper: {
    seller: 'wine',
    orderRef: 'CP-309',
    yachtName: 'Sea Whisper',
    marina: 'Port Canto',
    berth: 'D9',
    berthLat: 43.5418,
    berthLng: 7.03279,
    accessNotes: 'Ring at the passerelle.',
    recipientName: 'Chief steward',
    orderLines: [
      { name: 'Bandol rosé', quantity: 12, unit: 'btl' },
      { name: 'Sparkling water', quantity: 3, unit: 'case' },
    ],
  },
} satisfies Record<string, DemoOrder>;
