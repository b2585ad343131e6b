import { createProofLine } from '@yacht-delivery/contract';
import { getDraftLines } from './handover-draft.ts';

const WINE = { name: 'Provence rosé', unit: 'btl', quantity: 6 };
const OYSTERS = { name: 'Oysters', unit: 'pc', quantity: 24 };
const SHORT_WINE = { ...createProofLine(WINE), deliveredQuantity: 5, reason: 'missing' };
const UNSIGNED_DRAFT = { lines: [SHORT_WINE], signature: null };

test('an unsigned draft gains an added line and keeps its discrepancy', () => {
  expect(getDraftLines(UNSIGNED_DRAFT, { orderLines: [OYSTERS, WINE] })).toEqual([
    createProofLine(OYSTERS),
    SHORT_WINE,
  ]);
});

test('a shortage is dropped when the order is lowered to the delivered quantity', () => {
  const orderLine = { ...WINE, quantity: 5 };

  expect(getDraftLines(UNSIGNED_DRAFT, { orderLines: [orderLine] })).toEqual([
    createProofLine(orderLine),
  ]);
});

test('a discrepancy stays on its own line when two lines have one name', () => {
  const lines = [createProofLine(WINE), SHORT_WINE];

  expect(getDraftLines({ lines, signature: null }, { orderLines: [WINE, WINE] })).toEqual(lines);
});

test('a signed draft ignores an edit of the order', () => {
  const draft = { ...UNSIGNED_DRAFT, signature: { width: 1, height: 1, strokes: [] } };

  expect(getDraftLines(draft, { orderLines: [OYSTERS] })).toEqual([SHORT_WINE]);
});
