type Predicate<Row> = (row: Row) => boolean;

/** Matches the rows whose `field` is one of `values`, or every row when `values` is omitted. */
export function matchAnyOf<Row, Field extends keyof Row>(
  field: Field,
  values: Row[Field][] | undefined,
): Predicate<Row> {
  const valueSet = new Set(values);
  return row => values === undefined || valueSet.has(row[field]);
}

export function matchUpdatedAfter(instant: string | undefined): Predicate<{ updatedAt: string }> {
  return row => instant === undefined || row.updatedAt > instant;
}
