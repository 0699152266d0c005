import { findSuggestedOffer, getCostProgress, listPrizeOffers } from './prizeOffers';

const PRIZES = [
  { id: 'shirt', cost: 200, stock: 1 },
  { id: 'bag', cost: 120, stock: 0 },
  { id: 'cup', cost: 40, stock: 1 },
  { id: 'sticker', cost: 20, stock: 1 },
];

test('offers are listed by cost, each with its status', () => {
  const offers = listPrizeOffers(PRIZES, [{ prizeId: 'sticker', state: 'pending' }], 130);

  expect(offers.map(offer => [offer.prize.id, offer.status])).toEqual([
    ['sticker', 'pending'],
    ['cup', 'claimable'],
    ['bag', 'outOfStock'],
    ['shirt', 'unaffordable'],
  ]);
});

test.each([
  [10, 'sticker'],
  [130, 'cup'],
  [200, 'shirt'],
])('with %i points the suggested prize is the %s', (points, expectedId) => {
  expect(findSuggestedOffer(listPrizeOffers(PRIZES, [], points)).prize.id).toBe(expectedId);
});

test.each([
  [10, 20, 40, 0],
  [30, 20, 40, 0.5],
  [90, 20, 40, 1],
  [10, 40, 40, 0],
  [0, 0, 0, 1],
])('%i points between the costs %i and %i are progress %d', (points, from, to, expected) => {
  expect(getCostProgress(points, from, to)).toBe(expected);
});
