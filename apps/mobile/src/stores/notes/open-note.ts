// A note that is open: it shows each change at once, saves it behind, and follows changes made elsewhere.
import {
  applyPaperEdits,
  type MediaId,
  sameNoteText,
  type NoteKind,
  type NoteText,
  type PaperEdit,
  type PaperElements,
} from '@aqb/domain';
import {
  createLinkedNote,
  discardNoteIfBlank,
  editPaper,
  ensureNote,
  findNote,
  pinMedia,
  readNote,
  readPaperPage,
  saveNoteText,
  type Note,
  type NoteAddress,
  type Database,
  type Transaction,
} from '@aqb/storage';
import { createStore } from 'zustand';

import { showError, showToast } from '../toasts';

export interface OpenNoteState {
  /** It changes when the text has had to go into a conflicted copy. */
  address: NoteAddress;
  /** Undefined until it has been read, and null while a new note has nothing to save. */
  stored: Note | null | undefined;
  text: NoteText;
  elements: PaperElements;
  /** Part of it cannot be read, so none of it may be changed. */
  readOnly: boolean;
  unsaved: boolean;
  readError?: unknown;
  saveError?: unknown;
}

const NO_TEXT: NoteText = { title: '', markdown: '' };
const NOTE_TABLES = ['notes', 'noteTags', 'noteElements', 'workspaces'];
/** After a save it rests for this many times as long, so that a huge note cannot make typing lag. */
const REST_FACTOR = 4;
const LONGEST_REST_MS = 1_000;

/** By UUID. A note stays here until it is saved, so that reopening it after a failure shows what was typed. */
const openNotes = new Map<string, OpenNote>();

/** By UUID, the question that each new note was started from, until the note is first closed. */
const startedFrom = new Map<string, number>();

/** Makes a note that is linked to a question. If it is closed with nothing added, it is discarded. */
export async function startLinkedNote(
  database: Database,
  questionId: number,
  kind: NoteKind,
): Promise<Note | null> {
  const note = await database.write(async (tx) => readNote(tx, await createLinkedNote(tx, questionId, kind)));
  if (note) startedFrom.set(note.uuid, questionId);
  return note;
}

export class OpenNote {
  readonly state;
  /** The text as it was last read or saved. */
  private base = NO_TEXT;
  /** For each element, the difference between what is stored and what is shown. */
  private readonly waitingEdits = new Map<string, PaperEdit>();
  /** Writes that `saveAlso` was given, and that have yet to succeed. */
  private readonly waitingWrites: (() => Promise<void>)[] = [];
  private readonly ownWrites = new WeakSet<ReadonlySet<string>>();
  /** Images and clips that were taken off the page, and that Undo can still bring back. */
  private readonly removedMedia = new Set<MediaId>();
  private unpin: (() => void) | undefined;
  private unsubscribe: (() => void) | undefined;
  private holders = 0;
  private saving: Promise<void> | undefined;
  private startsEdit = true;
  private isNew = false;

  /** Every view of one note shares one of these. */
  static at(database: Database, address: NoteAddress): OpenNote {
    const known = openNotes.get(address.uuid);
    return known?.database === database ? known : new OpenNote(database, address);
  }

  private constructor(
    private readonly database: Database,
    address: NoteAddress,
  ) {
    this.state = createStore<OpenNoteState>(() => ({
      address,
      stored: undefined,
      text: NO_TEXT,
      elements: new Map(),
      readOnly: false,
      unsaved: false,
    }));
  }

  /** Keeps it open until the result is called. */
  hold(): () => void {
    this.holders++;
    if (!this.unsubscribe) {
      openNotes.set(this.state.getState().address.uuid, this);
      this.unsubscribe = this.database.subscribe((tables) => {
        if (!NOTE_TABLES.some((table) => tables.has(table))) return;
        void this.read({ page: tables.has('noteElements') && !this.ownWrites.has(tables) });
      });
      this.unpin = pinMedia(this.database, this.removedMedia);
      void this.read();
    }
    return () => {
      this.holders--;
      if (this.state.getState().unsaved) void this.save();
      else this.closeIfIdle();
    };
  }

  setText(change: Partial<NoteText>): void {
    this.state.setState(({ text }) => ({ text: { ...text, ...change }, unsaved: true }));
    void this.save();
  }

  editPage(edits: readonly PaperEdit[]): void {
    for (const edit of edits) {
      if (edit.before && 'mediaId' in edit.before) this.removedMedia.add(edit.before.mediaId);
      this.waitingEdits.set(edit.uuid, { ...(this.waitingEdits.get(edit.uuid) ?? edit), after: edit.after });
    }
    this.state.setState(({ elements }) => ({ elements: applyPaperEdits(elements, edits), unsaved: true }));
    void this.save();
  }

  /** Makes a write of the caller's, such as a recorded clip, part of the note's saving: its status and its retry. */
  saveAlso(write: () => Promise<void>): Promise<void> {
    this.waitingWrites.push(write);
    this.state.setState({ unsaved: true });
    return this.save();
  }

  /** Its id, for a command. A new note is stored now. */
  idIn(tx: Transaction): Promise<number> {
    return ensureNote(tx, this.state.getState().address);
  }

  /** Saves until nothing is left, or until a save fails. What is unsaved is kept for the next try. */
  save(): Promise<void> {
    return (this.saving ??= this.writeAll().then(() => {
      this.saving = undefined;
      this.closeIfIdle();
    }));
  }

  async read({ page: withPage } = { page: true }): Promise<void> {
    const { uuid } = this.state.getState().address;
    try {
      const { stored, page } = await this.database.read(async (db) => {
        const note = await findNote(db, uuid);
        return {
          stored: note,
          page: withPage && note?.kind === 'paper' && (await readPaperPage(db, note.id)),
        };
      });
      const now = this.state.getState();
      if (now.address.uuid !== uuid) return;
      this.isNew ||= stored === null;
      // Unsaved text keeps its base, by which the next save finds that the note changed underneath it.
      const follows = stored && sameNoteText(now.text, this.base);
      if (follows) this.base = { title: stored.title, markdown: stored.markdown ?? '' };
      this.state.setState({
        stored,
        readError: undefined,
        readOnly: stored?.markdown === null || (page ? page.damaged : now.readOnly && !withPage),
        ...(follows && !sameNoteText(now.text, this.base) && { text: this.base }),
        ...(page && { elements: applyPaperEdits(page.elements, this.waitingEdits.values()) }),
      });
    } catch (readError) {
      this.state.setState({ readError });
    }
  }

  private differsFromStored(): boolean {
    return (
      this.waitingEdits.size + this.waitingWrites.length > 0 ||
      !sameNoteText(this.state.getState().text, this.base)
    );
  }

  private async writeAll(): Promise<void> {
    try {
      while (this.differsFromStored()) {
        const startedAt = performance.now();
        const [extra] = this.waitingWrites;
        await (extra ? extra().then(() => this.waitingWrites.shift()) : this.write());
        this.state.setState({ unsaved: this.differsFromStored(), saveError: undefined });
        const rest = Math.min(LONGEST_REST_MS, REST_FACTOR * (performance.now() - startedAt));
        await new Promise((resume) => setTimeout(resume, rest));
      }
      this.state.setState({ unsaved: false, saveError: undefined });
    } catch (saveError) {
      this.state.setState({ saveError });
      if (this.holders === 0) showError(saveError);
    }
  }

  private async write(): Promise<void> {
    const { address, text } = this.state.getState();
    const edits = [...this.waitingEdits.values()];
    const textChanged = !sameNoteText(text, this.base);
    const save = { base: this.base, text, startsEdit: this.startsEdit };
    const { copy, keptBoth } = await this.database.write(async (tx) => {
      this.ownWrites.add(tx.tablesWritten);
      const id = await ensureNote(tx, address);
      const holderId = textChanged ? await saveNoteText(tx, id, save) : id;
      return {
        copy: holderId === id ? null : await readNote(tx, holderId),
        keptBoth: edits.length > 0 && (await editPaper(tx, id, edits)).keptBoth,
      };
    });

    if (textChanged) [this.base, this.startsEdit] = [text, false];
    for (const edit of edits) {
      const latest = this.waitingEdits.get(edit.uuid);
      if (latest && latest !== edit) this.waitingEdits.set(edit.uuid, { ...latest, before: edit.after });
      else this.waitingEdits.delete(edit.uuid);
    }
    if (copy) {
      openNotes.delete(address.uuid);
      openNotes.set(copy.uuid, this);
      this.state.setState({ address: { ...address, uuid: copy.uuid }, stored: copy });
      showToast('This note was changed elsewhere, so your text went into a conflicted copy.');
    } else if (keptBoth) {
      await this.read();
      showToast('Something on this page was changed elsewhere too, so both versions were kept.');
    }
  }

  private closeIfIdle(): void {
    const { address, unsaved, stored } = this.state.getState();
    if (this.holders > 0 || this.saving || unsaved || !this.unsubscribe) return;
    this.unsubscribe();
    this.unsubscribe = undefined;
    this.unpin?.();
    openNotes.delete(address.uuid);
    if (stored && (this.isNew || startedFrom.has(address.uuid)))
      this.discardIfBlank(address).catch(showError);
  }

  private async discardIfBlank({ uuid, kind }: NoteAddress): Promise<void> {
    const questionId = startedFrom.get(uuid);
    startedFrom.delete(uuid);
    const discarded = await this.database.write((tx) => discardNoteIfBlank(tx, uuid, questionId));
    if (!discarded || questionId === undefined) return;
    // The copy of the question may be all that the learner wanted.
    const keep = () =>
      void this.database.write((tx) => createLinkedNote(tx, questionId, kind)).catch(showError);
    showToast('The note held only the question, so it was not kept.', { label: 'Keep it', onPress: keep });
  }
}
