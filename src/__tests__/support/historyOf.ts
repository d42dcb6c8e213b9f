/** A history of `count` sums, newest first. The clock was set back before each. */
export const historyOf = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) => ({
    id: `sum-${count - index}`,
    expression: `${count - index} + 0`,
    result: `${count - index}`,
    exact: `${count - index}/1`,
    createdAt: new Date(Date.UTC(2026, 9, 1, 0, index)).toISOString(),
    ...fields,
  }));

/** The most that an entry can hold: 110 recalled numbers, and a fraction of 1,000 digits. */
export const LONGEST_ENTRY = {
  expression: Array(110).fill('(≈−1.23456789012e−20%)').join(' − '),
  exactNumbers: Array(110).fill(`-1234567/${'9'.repeat(31)}`),
  equalsAfter: Array.from({ length: 109 }, (_, index) => index + 1),
  exact: `~-${'7'.repeat(500)}/${'9'.repeat(499)}1`,
};
