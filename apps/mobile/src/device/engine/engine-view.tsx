// The hidden WebView that holds a phone's PDF engine. It belongs at the app's root, where no screen detaches it.
import { Asset } from 'expo-asset';
import { createRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { create } from 'zustand';

import enginePage from '../../../assets/generated/pdf-engine.html';
import type { PageEvents, StartPage } from './bridge';

interface ShownPage extends PageEvents {
  key: number;
  uri: string;
  webView: RefObject<WebView | null>;
}

const useShownPage = create<{ page?: ShownPage }>(() => ({}));
let pagesStarted = 0;

export const startPage: StartPage = (events) => {
  const key = ++pagesStarted;
  const webView = createRef<WebView>();
  // In a release the page is part of the app, and this only gives it a path.
  Asset.fromModule(enginePage)
    .downloadAsync()
    .then(
      ({ localUri, uri }) =>
        useShownPage.setState({ page: { ...events, key, webView, uri: localUri ?? uri } }),
      events.onGone,
    );
  return {
    send: (text) => webView.current?.postMessage(text),
    stop: () => useShownPage.setState({ page: undefined }),
  };
};

export function EngineView() {
  const { page } = useShownPage();
  if (!page) return null;
  const { key, uri, webView, onMessage, onGone } = page;
  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        key={key}
        ref={webView}
        source={{ uri }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowingReadAccessToURL={uri}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={onGone}
        onContentProcessDidTerminate={onGone}
        onRenderProcessGone={onGone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A view with no size, or off the screen, would have its page suspended.
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0.01,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
