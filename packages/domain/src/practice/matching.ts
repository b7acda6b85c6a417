// Gives as many askers as possible something that suits them, with nothing given twice.

/**
 * `wishes` lists what suits each asker, best first. The result says who holds each thing. An asker is moved to
 * another of its wishes only when that lets one more be served.
 */
export function bestMatching<Thing>(wishes: readonly (readonly Thing[])[]): Map<Thing, number> {
  const holders = new Map<Thing, number>();
  // Askers who share one list are alike, so a search looks at each list once.
  function serve(asker: number, searched: Set<readonly Thing[]>): boolean {
    const suitable = wishes[asker] ?? [];
    if (searched.has(suitable)) return false;
    searched.add(suitable);
    const given =
      suitable.find((thing) => !holders.has(thing)) ??
      suitable.find((thing) => serve(holders.get(thing) as number, searched));
    if (given !== undefined) holders.set(given, asker);
    return given !== undefined;
  }
  let hopeless: readonly Thing[] | undefined;
  wishes.forEach((suitable, asker) => {
    if (suitable !== hopeless && !serve(asker, new Set())) hopeless = suitable;
  });
  return holders;
}
