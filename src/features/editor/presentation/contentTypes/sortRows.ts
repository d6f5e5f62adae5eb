const collator = new Intl.Collator('en');

export function sortRows<Row>(rows: Row[], getName: (row: Row) => string): Row[] {
  return [...rows].sort((first, second) => collator.compare(getName(first), getName(second)));
}
