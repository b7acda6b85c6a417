// Keeps one query's result current while it is wanted. The database's queue keeps its reads in order.
import type { Reader, Database } from '@aqb/storage';

export type Load<Value> = (db: Reader, previous: Value | undefined) => Promise<Value>;
export type Outcome<Value> = { data: Value } | { error: unknown };

export class QueryWatcher<Value> {
  private readonly tables = new Set<string>();
  private readonly waiting = new Set<Load<Value>>();
  private readonly unsubscribe: () => void;
  private value: Value | undefined;
  private outdated = true;
  private active = false;
  private stopped = false;

  constructor(
    private readonly database: Database,
    private readonly load: Load<Value>,
    private readonly report: (outcome: Outcome<Value>) => void,
  ) {
    this.unsubscribe = database.subscribe((written) => {
      if ([...written].some((table) => this.tables.has(table))) this.reload();
    });
  }

  /** While inactive, it only remembers that it has to read again. */
  setActive(active: boolean): void {
    this.active = active;
    if (this.outdated) this.reload();
  }

  reload(): void {
    this.outdated = !this.active;
    if (this.active) this.run(this.load);
  }

  /** A read that is still waiting for its turn will see the latest rows anyway, so it is queued only once. */
  run(load: Load<Value>): void {
    if (this.waiting.has(load)) return;
    this.waiting.add(load);
    void this.database.read(async (db) => {
      this.waiting.delete(load);
      if (this.stopped) return;
      const outcome = await this.read(db, load);
      db.tablesRead.forEach((table) => this.tables.add(table));
      if (!this.stopped) this.report(outcome);
    });
  }

  stop(): void {
    this.stopped = true;
    this.unsubscribe();
  }

  private async read(db: Reader, load: Load<Value>): Promise<Outcome<Value>> {
    try {
      this.value = await load(db, this.value);
      return { data: this.value };
    } catch (error) {
      return { error };
    }
  }
}
