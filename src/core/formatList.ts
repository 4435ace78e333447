/** Joins one or more `items` as in "1, 2 and 5". Hermes lacks `Intl.ListFormat`. */
export function formatList(items: readonly (string | number)[]): string {
  return items.length === 1
    ? `${items[0]}`
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
