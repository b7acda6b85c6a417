// Small operations on lists that several screens share.

/** The list without the item if it was there, and with it if it was not. */
export const toggled = <Item>(items: readonly Item[] = [], item: Item): Item[] =>
  items.includes(item) ? items.filter((each) => each !== item) : [...items, item];
