/** Pending and redeemed claims count as spent. */
export function computePoints(scans, claims) {
  const earned = scans.reduce((sum, scan) => sum + scan.points, 0);
  const spent = claims
    .filter(claim => claim.state !== 'cancelled')
    .reduce((sum, claim) => sum + claim.cost, 0);
  return { earned, spent, available: Math.max(0, earned - spent) };
}
