// What review says about AI: the warning over its drafts, and the offer to read what is held, scanned or unread.
import { counted, formatPageRanges } from '@aqb/domain';
import type { LeftOut } from '@aqb/formats';
import {
  countHeldForAi,
  type Database,
  heldDraftsAsMarkdown,
  type KeptFile,
  keptFilesOf,
  listChildImports,
  readAiImport,
  type StoredImport,
  targetOfImport,
} from '@aqb/storage';
import { useState } from 'react';

import { AiNotice } from '../../components/ai/ai-notice';
import { AiWarning, Banner, Column, ListRow, RowGroup, Sheet } from '../../components/kit';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useLiveQuery } from '../../hooks/use-live-query';
import { space } from '../../theme';
import { type Material, materialOf } from '../../workflows/ai-imports';
import { AiJobRow } from './ai-job-row';
import { AiOrderFields, type AiPreset, AiStart, useAiOrder } from './ai-order';
import { JobRow } from './job-row';

/** A part of the import, on its way to the AI. */
interface Part {
  material: Material;
  preset: AiPreset;
}

function PartSheet({ job, part, onClose }: { job: StoredImport; part: Part; onClose: () => void }) {
  const form = useAiOrder(part.material, part.preset);
  return (
    <Sheet
      title="Read with AI"
      subtitle={part.material.name}
      onClose={onClose}
      footer={<AiStart form={form} confirmTarget={() => targetOfImport(job)} onStarted={onClose} />}
    >
      <AiOrderFields form={form} />
      <AiWarning />
    </Sheet>
  );
}

function ChildRow({ job }: { job: StoredImport }) {
  const navigation = useAppNavigation();
  if (job.status !== 'ready') return <AiJobRow job={job} />;
  return (
    <JobRow
      fileName={job.fileName}
      status={{ label: 'To review', tone: 'partial' }}
      detail="Read with AI"
      onPress={() => navigation.push('ImportReview', { importId: job.id })}
    />
  );
}

/** Page numbers name no file, so they are of use only when the import has just one. */
function scannedPagesOf({ leftOut }: StoredImport, file: KeptFile | undefined): number[] {
  if (!file || !/\.pdf$/i.test(file.name)) return [];
  return (
    (JSON.parse(leftOut) as LeftOut[]).find(({ code }) => code === 'scannedPage')?.names?.map(Number) ?? []
  );
}

export function AiReviewNotice({ job }: { job: StoredImport }) {
  const isFree = job.source === 'manual';
  const [part, setPart] = useState<Part>();
  const { run, busy } = useAction();
  const { data } = useLiveQuery(
    async (db) => ({
      ...(await readAiImport(db, job.id)),
      children: await listChildImports(db, job.id),
      held: isFree ? await countHeldForAi(db, job.id) : 0,
    }),
    [job.id, isFree],
  );
  if (!data) return null;
  const { order, unread, children, held } = data;
  const files = keptFilesOf(job);
  const file = files.length === 1 ? files[0] : undefined;
  const scanned = scannedPagesOf(job, file);

  const offer = (read: (database: Database) => Promise<Omit<Material, 'pages'>>, pages?: number[]) =>
    void run(async (database) => {
      const preset = { parentId: job.id, mode: order?.mode ?? 'detect', pages };
      setPart({ material: await materialOf(await read(database)), preset });
    });
  const offerPages = ({ name, path }: KeptFile, pages: number[]) =>
    offer(async ({ host }) => ({ name, bytes: await host.files.read(path) }), pages);
  const offerHeld = () =>
    offer(async (database) => ({
      name: `${job.fileName.replace(/\.\w+$/, '')} (held).md`,
      bytes: new TextEncoder().encode(await database.read((db) => heldDraftsAsMarkdown(db, job.id))),
    }));
  const offerRow = (what: string, onPress: () => void) => (
    <ListRow icon="sparkles" title={`Read ${what} with AI`} disabled={busy} onPress={onPress} />
  );

  // One at a time, so that the same part is not paid for twice.
  const canOffer = children.length === 0;
  const hasParts = held > 0 || scanned.length > 0;
  if (isFree && canOffer && !hasParts) return null;
  return (
    <Column style={isFree && { paddingBottom: space.sm }}>
      {unread && (
        <Banner
          tone="partial"
          title={`Not read, and refunded: ${unread.pages.length === 1 ? 'page' : 'pages'} ${formatPageRanges(unread.pages)}`}
          message={unread.error ?? ''}
          action={
            file && canOffer
              ? { label: 'Try again', onPress: () => offerPages(file, unread.pages) }
              : undefined
          }
        />
      )}
      {children.map((child) => (
        <ChildRow key={child.id} job={child} />
      ))}
      {canOffer && hasParts && (
        <RowGroup>
          {held > 0 && offerRow(counted(held, 'held draft'), offerHeld)}
          {file &&
            scanned.length > 0 &&
            offerRow(counted(scanned.length, 'scanned page'), () => offerPages(file, scanned))}
        </RowGroup>
      )}
      {!isFree && <AiNotice sample={job.sample === 1} />}
      {part && <PartSheet job={job} part={part} onClose={() => setPart(undefined)} />}
    </Column>
  );
}
