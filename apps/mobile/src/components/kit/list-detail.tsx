// A list with its detail: side by side when wide, one at a time when narrow.
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DetailRoute } from '../../hooks/use-app-navigation';
import { useInView } from '../../hooks/use-in-view';
import { useIsWide } from '../../hooks/use-is-wide';
import { themedStyles } from '../../theme';

interface Pane {
  side: 'left' | 'right' | 'whole';
  /** Set where the detail hides its list. */
  backToList?: () => void;
}

/** Tells a screen's frame which pane it is in, and so whether it needs a back button. */
export const PaneContext = createContext<Pane | null>(null);

const LEFT_PANE: Pane = { side: 'left' };
const RIGHT_PANE: Pane = { side: 'right' };

interface ListDetailProps<Id> {
  /** From `useDetailRoute`. */
  route: DetailRoute<Id>;
  list: ReactNode;
  renderDetail: (id: Id) => ReactNode;
  /** Fills the right pane while nothing is open. Without it, the list takes the whole width. */
  placeholder?: ReactNode;
  /** The detail takes the whole width, as it has two panes of its own. */
  detailAlone?: boolean;
}

export function ListDetail<Id extends string | number>({
  route: { openId, close },
  list,
  renderDetail,
  placeholder,
  detailAlone,
}: ListDetailProps<Id>) {
  const styles = useStyles();
  const isOpen = openId !== undefined;
  const split = useIsWide() && (isOpen ? !detailAlone : !!placeholder);
  const outerPane = useContext(PaneContext);
  const coversList = isOpen && !split;
  const covering = useMemo<Pane>(() => ({ side: 'whole', backToList: close }), [close]);

  // A list that waits below in the stack costs nothing until it is first shown.
  const inView = useInView();
  const [seen, setSeen] = useState(inView);
  if (inView && !seen) setSeen(true);
  if (!seen) return null;

  return (
    <View style={styles.panes}>
      {!coversList && (
        <View style={split ? styles.list : styles.rest}>
          <PaneContext value={split ? LEFT_PANE : outerPane}>{list}</PaneContext>
        </View>
      )}
      {(isOpen || split) && (
        <View key={openId} style={styles.rest}>
          <PaneContext value={split ? RIGHT_PANE : covering}>
            {isOpen ? renderDetail(openId) : placeholder}
          </PaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: { width: '34%', minWidth: 320, maxWidth: 420, borderRightWidth: 0.5, borderColor: colors.hairline },
  rest: { flex: 1 },
}));
