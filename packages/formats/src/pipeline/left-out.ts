// What was in the files and is not imported.
import type { LeftOut } from '../reader';

/** One entry for each kind, and none for a kind of which nothing was left out. */
export function addedUp(leftOut: readonly LeftOut[]): LeftOut[] {
  const byCode = new Map<LeftOut['code'], LeftOut>();
  for (const { code, count, names } of leftOut.filter((each) => each.count > 0)) {
    const before = byCode.get(code);
    const allNames = names || before?.names ? { names: [...(before?.names ?? []), ...(names ?? [])] } : {};
    byCode.set(code, { code, count: (before?.count ?? 0) + count, ...allNames });
  }
  return [...byCode.values()];
}
