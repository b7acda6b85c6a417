// Gives as many askers as possible something that suits them, with nothing given twice.

/**
 * `wishes` lists what suits each asker, best first. The result says who holds each thing. An asker is moved to
 * another of its wishes only when that lets one more be served.
 */
export function bestMatching<Thing>(wishes: readonly (readonly Thing[])[]): Map<Thing, number> {
  const holders = new Map<Thing, number>();
  function serve(asker: number, tried: Set<Thing>): boolean {
    const suitable = wishes[asker] ?? [];
    const given =
      suitable.find((thing) => !holders.has(thing)) ??
      suitable.find((thing) => {
        const holder = holders.get(thing) as number;
        // One who wishes for the same things has nowhere else to go.
        if (tried.has(thing) || wishes[holder] === suitable) return false;
        return serve(holder, tried.add(thing));
      });
    if (given !== undefined) holders.set(given, asker);
    return given !== undefined;
  }
  let hopeless: readonly Thing[] | undefined;
  wishes.forEach((suitable, asker) => {
    if (suitable !== hopeless && !serve(asker, new Set())) hopeless = suitable;
  });
  return holders;
}
