// Small operations on lists that several screens share.

/** The list without the item if it was there, and with it if it was not. */
export const toggled = <Item>(items: readonly Item[] = [], item: Item): Item[] =>
  items.includes(item) ? items.filter((each) => each !== item) : [...items, item];

/** The items of `now` in the order that they had `before`. A new one follows its neighbour, and `kept` never leaves. */
export function keepingOrder<Item>(before: readonly Item[], now: readonly Item[], kept?: Item): Item[] {
  if (now.length === before.length && now.every((item, index) => item === before[index])) return [...now];
  const known = new Set(before);
  const followers = new Map<Item | undefined, Item[]>([[undefined, []]]);
  let leader: Item | undefined;
  for (const item of now) {
    if (known.has(item)) followers.set((leader = item), [item]);
    else followers.get(leader)?.push(item);
  }
  return [undefined, ...before].flatMap(
    (item) => followers.get(item) ?? (item === kept ? [item as Item] : []),
  );
}
