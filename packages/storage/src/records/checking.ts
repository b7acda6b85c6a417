// Checks records that come from an archive or a server.
import { checkRecord, type PortableRecord, type RecordKind, Refusal } from '@aqb/domain';

export class DamagedRecord extends Refusal {
  constructor(problem: string) {
    super(`A record is damaged (${problem}).`);
  }
}

/** Brings them up to today's format. Refuses the lot if one is not a valid record. */
export const checkRecords = (kind: RecordKind, values: readonly unknown[]): PortableRecord[] =>
  values.map((value) => {
    const checked = checkRecord(kind, value);
    if ('problem' in checked) throw new DamagedRecord(checked.problem);
    return checked.record;
  });
