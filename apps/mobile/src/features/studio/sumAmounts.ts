/** Returns the sum of `amountMinor` over entries of one currency. */
export function sumAmounts(entries: { amountMinor: number }[]): number {
  return entries.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}
