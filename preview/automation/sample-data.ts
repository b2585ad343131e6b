import type { DeliveryCreation } from '@yacht-delivery/contract';

export const STORE_NAMES = {
  riviera: 'Riviera Provisions',
  cave: 'Cave du Port',
  azur: 'Azur Chandlery',
};

export const DRIVER_PROFILE = {
  displayName: 'Marco Bellini',
  phone: '+33 6 39 98 12 34',
  numberPlate: 'GH-482-KT',
};

/** Lengthens the sample names, to test layouts. */
export const LONG_NAMES = {
  storeNameSuffix: ' & Fine Foods International Superyacht Supplies',
  yachtNameSuffix: ' of the Southern Mediterranean Seas II',
  berthPrefix: 'Quai des Milliardaires, ponton ',
};

/** Phone positions in Port Vauban, relative to Aurora. Only the last two count as arrived. */
export const POSITIONS = {
  far: { lat: 43.5962, lng: 7.12151 },
  nearby: { lat: 43.5893, lng: 7.12449 },
  gate: { lat: 43.58816, lng: 7.12605 },
  berth: { lat: 43.5872, lng: 7.12821 },
};

type SampleDelivery = Omit<
  DeliveryCreation,
  'driverId' | 'timeZone' | 'windowStart' | 'windowEnd'
> & { window: [start: string, end: string, dayOffset?: number] };

const SAMPLE_DELIVERIES = {
  aurora: {
    window: ['09:30', '10:30'],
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
    recipientName: 'Anna Lindqvist',
    recipientPhone: '+33 6 39 98 56 78',
    orderLines: [
      { name: 'Wild sea bass', quantity: 3, unit: 'kg', note: 'Keep on ice' },
      { name: 'Provence rosé', quantity: 6, unit: 'btl' },
      { name: 'Still water, 1 L', quantity: 4, unit: 'case' },
      { name: 'Heirloom tomatoes', quantity: 2, unit: 'kg' },
      { name: 'Sourdough loaf', quantity: 5, unit: 'pc', note: 'Sliced' },
    ],
  },
  blueHorizon: {
    window: ['11:00', '12:00'],
    orderRef: 'CP-318',
    yachtName: 'Blue Horizon',
    marina: 'Port Vauban',
    berth: 'E4',
    berthLat: 43.5867,
    berthLng: 7.13088,
    accessNotes: 'Last pier on the north quay. Shoes off on deck.',
    recipientName: 'Tom Ashby',
    orderLines: [
      { name: 'Champagne brut', quantity: 12, unit: 'btl' },
      { name: 'Chablis premier cru', quantity: 6, unit: 'btl' },
    ],
  },
  ladyMarlin: {
    window: ['14:00', '15:30'],
    orderRef: 'RP-2044',
    yachtName: 'Lady Marlin',
    marina: 'Golfe-Juan',
    berth: '27',
    berthLat: 43.5656,
    berthLng: 7.07625,
    accessNotes: 'Park by the fuel dock and call the chef.',
    orderLines: [{ name: 'Fruit basket', quantity: 2, unit: 'pc' }],
  },
  sirocco: {
    window: ['08:00', '09:00', 1],
    orderRef: 'AC-77',
    yachtName: 'Sirocco',
    marina: 'Port Canto',
    berth: 'A7',
    berthLat: 43.5422,
    berthLng: 7.03155,
    accessNotes: '',
    orderLines: [{ name: 'Mooring line, 24 mm', quantity: 40, unit: 'm' }],
  },
} satisfies Record<string, SampleDelivery>;

export type SampleName = keyof typeof SAMPLE_DELIVERIES;

export function getSampleDelivery(name: SampleName): SampleDelivery {
  return SAMPLE_DELIVERIES[name];
}
