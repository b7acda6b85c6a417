// Converts the MathType and Equation Editor objects of a Word file, each of which is a compound file of its own.
import type { Run } from '../blocks';
import { streamOf } from '../compound-file';
import type { Zip } from '../containers';
import type { Checkpoint } from '../found';
import { mathTypeToTex } from '../formulas/mathtype';

/** A page of formulas takes under 50 KB. */
const LARGEST_OBJECT = 512 * 1024;

async function texOf(zip: Zip, entry: string): Promise<string | undefined> {
  const native = zip.sizeOf(entry) <= LARGEST_OBJECT && streamOf(await zip.read(entry), 'Equation Native');
  return native ? mathTypeToTex(native) : undefined;
}

/** `objects` gives the entry of each run. A run whose object cannot be read stays lost. */
export async function convertEquationObjects(
  objects: ReadonlyMap<Run, string>,
  zip: Zip,
  checkpoint?: Checkpoint,
): Promise<void> {
  const converted = new Map<string, string | undefined>();
  for (const [run, entry] of objects) {
    await checkpoint?.(1);
    if (!converted.has(entry)) converted.set(entry, await texOf(zip, entry));
    const tex = converted.get(entry);
    // The run is changed where it is, since it already has its place in a line.
    if (tex !== undefined) Object.assign(run, tex ? { kind: 'formula', tex } : { kind: 'text', text: '' });
  }
}
