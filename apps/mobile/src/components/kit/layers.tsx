// Draws sheets, dialogs and menus above the app. They are plain views and not Modals, because iOS drops
// a Modal that opens while another is open or closing, and because toasts have to show above them.
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  Suspense,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { onDismissRequest, releaseFocus } from '../../device/dismiss';
import { clearToast } from '../../stores/toasts';
import { usePalette } from '../../theme';
import { SecondTapShield } from './double-tap-guard';

/** Oldest first; setting a key again keeps its place. */
const useLayers = create<{ layers: ReadonlyMap<string, ReactNode> }>(() => ({ layers: new Map() }));

function changeLayers(change: (layers: Map<string, ReactNode>) => void) {
  const layers = new Map(useLayers.getState().layers);
  change(layers);
  useLayers.setState({ layers });
}

/** Hides what a layer covers from screen readers and, in a browser, from the Tab key. */
const reachable = (isTop: boolean) => (isTop ? {} : { 'aria-hidden': true, inert: true });

export function LayerHost({ children }: { children: ReactNode }) {
  const layers = [...useLayers((state) => state.layers)];
  return (
    <>
      <View collapsable={false} style={styles.app} {...reachable(layers.length === 0)}>
        {children}
      </View>
      {layers.map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          {...reachable(index === layers.length - 1)}
        >
          <Suspense>{content}</Suspense>
        </View>
      ))}
      <SecondTapShield />
    </>
  );
}

interface LayerProps {
  onDismiss: () => void;
  dimmed?: boolean;
  children: ReactNode;
}

/** Its children keep their screen's navigation and the app-wide contexts, but no others. */
export function Layer({ onDismiss, dimmed, children }: LayerProps) {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const { scrim } = usePalette();
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => onDismissRequest(() => dismiss()), []);
  useLayoutEffect(() => {
    clearToast();
    const restoreFocus = releaseFocus();
    return () => {
      changeLayers((layers) => layers.delete(id));
      restoreFocus();
    };
  }, [id]);
  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onDismiss()}
            style={[StyleSheet.absoluteFill, styles.backdrop, dimmed && { backgroundColor: scrim }]}
          />
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    );
    changeLayers((layers) => layers.set(id, content));
  });

  return null;
}

const styles = StyleSheet.create({ app: { flex: 1 }, backdrop: { cursor: 'auto' } });
