/** Returns a Map from each key to its items, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function findMaxBy(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(scores.reduce((left, right) => Math.max(left, right)))];
}

/** Orders by code unit, so the result is the same in every locale. */
export function compareText(left, right) {
  return Number(left > right) - Number(left < right);
}

/** Caches the results of a function of one argument. */
export function memoize(compute) {
  const results = new Map();
  return key => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key);
  };
}
