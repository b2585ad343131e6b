import { searchDeliveries } from './search-deliveries.ts';

const DELIVERIES = [
  { yachtName: 'Étoile de Mer', berth: 'B12', marina: 'Port Vauban', orderRef: 'RP-2041' },
  { yachtName: 'Sjøfugl', berth: 'Quai d’Honneur 3', marina: 'Golfe-Juan', orderRef: 'CP-318' },
  { yachtName: 'Νηρηίς Ελπίδα', berth: '27', marina: 'Port Canto', orderRef: 'AC-77' },
];

test.each([
  ['an unaccented yacht name', 'etoile', ['RP-2041']],
  ['upper case with accents', 'ÉTOILE', ['RP-2041']],
  ['a letter with no decomposition', 'sjofugl', ['CP-318']],
  ['an unaccented Greek name', 'ελπιδα', ['AC-77']],
  ['a Greek name with a non-final sigma', 'νηρηισ', ['AC-77']],
  ['a berth with a straight apostrophe', "d'honneur", ['CP-318']],
  ['a marina without its hyphen', 'golfe juan', ['CP-318']],
  ['an order reference without its hyphen', 'rp2041', ['RP-2041']],
  ['words from two fields', ' port  b12 ', ['RP-2041']],
  ['only spaces', '  ', ['RP-2041', 'CP-318', 'AC-77']],
  ['text that spans two fields', 'merb12', []],
])('matches %s', (_description, query, expectedRefs) => {
  expect(searchDeliveries(DELIVERIES, query).map(({ orderRef }) => orderRef)).toEqual(expectedRefs);
});
