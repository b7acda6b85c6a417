// Tells the learner what an undo did, and what it left alone.
import { describeCounts, describeLabel } from '@aqb/domain';

import type { UndoResult } from './undo';

export function describeUndo({ label, skipped, blocked }: UndoResult): string {
  const outcome = `${blocked ? 'Not undone' : 'Undone'}: ${describeLabel(label)}`;
  const left = describeCounts(skipped);
  if (left) return `${outcome}. Skipped because of later changes: ${left}.`;
  return blocked ? `${outcome}. Later changes have left nothing to undo.` : outcome;
}
