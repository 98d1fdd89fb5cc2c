/** The entry shown, and those offered beside it. */
export const MAX_MATCHES = 4;

/**
 * Cheapest first, and each entry once.
 * @template {{cost: number, form: {entryId: number}}} Candidate
 * @param {Candidate[]} candidates
 * @param {number} [limit]
 */
export function bestPerEntry(candidates, limit = MAX_MATCHES) {
  /** @type {Map<number, Candidate>} */
  const best = new Map();
  for (const candidate of [...candidates].sort((a, b) => a.cost - b.cost)) {
    if (!best.has(candidate.form.entryId)) {
      best.set(candidate.form.entryId, candidate);
    }
  }
  return [...best.values()].slice(0, limit);
}
