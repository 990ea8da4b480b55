/** @typedef {{stamps: number, rewardsAvailable: number}} Balance */

/** Returns `balance` after `amount` more stamps, by the server's rule. */
function addStamps({ stamps, rewardsAvailable }, amount, stampsRequired) {
  const total = stamps + amount;
  return {
    stamps: total % stampsRequired,
    rewardsAvailable: rewardsAvailable + Math.floor(total / stampsRequired),
  };
}

/** Returns the number of stamps that the unsent `entries` will add. */
export function countStamps(entries) {
  return entries.reduce((count, entry) => count + (entry.isUndone ? 0 : entry.amount), 0);
}

/**
 * Returns the balance that `holder` will have once its unsent `entries` are recorded.
 *
 * A fetched `holder` may already include an entry whose request was sent, so that entry's baseline
 * replaces it. A card's entries are sent in order, so only the first can have a baseline.
 *
 * @returns {Balance}
 */
export function projectBalance(holder, entries, stampsRequired) {
  const { stamps, rewardsAvailable } = entries[0]?.baseline ?? holder;
  const balance = { stamps, rewardsAvailable };
  const amount = countStamps(entries);
  // A lowered `stampsRequired` applies only at the next stamp.
  return amount > 0 ? addStamps(balance, amount, stampsRequired) : balance;
}
