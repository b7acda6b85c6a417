// The tools of a paper note, and the brush that each draws with.
import { TAPE_HEIGHT } from '@aqb/domain';

import type { IconName } from '../../../components/kit';
import type { InkTool } from '../../../components/ink';

export const PAPER_TOOLS = [
  { id: 'select', label: 'Select and scroll', icon: 'pointer' },
  { id: 'pen', label: 'Pen', icon: 'pen' },
  { id: 'highlighter', label: 'Highlighter', icon: 'highlighter' },
  { id: 'eraser', label: 'Eraser', icon: 'eraser' },
  { id: 'tape', label: 'Tape', icon: 'tape' },
  { id: 'shape', label: 'Shapes', icon: 'shapes' },
] as const satisfies { id: string; label: string; icon: IconName }[];
export type PaperTool = (typeof PAPER_TOOLS)[number]['id'];

/** In page units. */
export const PEN_WIDTHS = [
  { label: 'Thin', width: 3 },
  { label: 'Medium', width: 6 },
  { label: 'Thick', width: 11 },
];
const HIGHLIGHTER_FACTOR = 7;

export interface ToolStyle {
  color: string;
  width: number;
}

export const firstStyleOf = (tool: PaperTool): ToolStyle => ({
  color: tool === 'highlighter' ? 'orange' : tool === 'tape' ? 'blue' : 'black',
  width: 6,
});

export function inkToolOf(tool: PaperTool, { color, width }: ToolStyle): InkTool | undefined {
  if (tool === 'select') return undefined;
  if (tool === 'eraser') return tool;
  if (tool === 'pen' || tool === 'shape') return { tool: 'pen', color, width };
  // Tape shows as a broad highlighter until the finger lifts.
  return { tool: 'highlighter', color, width: tool === 'tape' ? TAPE_HEIGHT : width * HIGHLIGHTER_FACTOR };
}
