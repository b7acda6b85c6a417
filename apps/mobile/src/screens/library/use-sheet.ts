// Holds the one sheet that a menu or a button has opened.
import { useCallback, useState, type ReactNode } from 'react';

/** What a sheet is given is fixed as it opens, so a bulk action keeps the questions that it was opened for. */
export type OpenSheet = (draw: (close: () => void) => ReactNode) => void;

export function useSheet(): [sheet: ReactNode, open: OpenSheet] {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const open = useCallback<OpenSheet>((draw) => setSheet(draw(() => setSheet(null))), []);
  return [sheet, open];
}
