function getOfferStatus(prize, pendingClaim, availablePoints) {
  if (pendingClaim) {
    return 'pending';
  }
  if (prize.stock === 0) {
    return 'outOfStock';
  }
  return availablePoints < prize.cost ? 'unaffordable' : 'claimable';
}

/**
 * Lists `{prize, status, pendingClaim, missingPoints}` by cost. `status` is 'claimable',
 * 'unaffordable', 'outOfStock' or 'pending'.
 */
export function listPrizeOffers(prizes, claims, availablePoints) {
  return [...prizes]
    .sort((a, b) => a.cost - b.cost)
    .map(prize => {
      const pendingClaim = claims.find(
        claim => claim.prizeId === prize.id && claim.state === 'pending',
      );
      return {
        prize,
        status: getOfferStatus(prize, pendingClaim, availablePoints),
        pendingClaim,
        missingPoints: Math.max(0, prize.cost - availablePoints),
      };
    });
}

/** Returns the most expensive claimable offer, else the cheapest unaffordable one, else undefined. */
export function findSuggestedOffer(offers) {
  return (
    offers.filter(offer => offer.status === 'claimable').pop() ??
    offers.find(offer => offer.status === 'unaffordable')
  );
}

/** Returns how far `points` is from `fromCost` to `toCost`, from 0 to 1. */
export function getCostProgress(points, fromCost, toCost) {
  return points >= toCost ? 1 : Math.max(0, (points - fromCost) / (toCost - fromCost));
}
