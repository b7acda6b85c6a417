// Shows typeset HTML on a phone: a WebView that loads one fixed page and grows to the field's height.
import { File } from 'expo-file-system';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import { FORMULA_PAGE, type FormulaViewProps, type PageMessage } from './page';

const SOURCE = { html: FORMULA_PAGE };
const ONE_LINE = 24;

/** The page may read no files, so a stored image travels inside its address. */
export const embeddableUri = async (uri: string, mimeType: string): Promise<string> =>
  `data:${mimeType};base64,${await new File(uri).base64()}`;

export function FormulaView({ blocks, look, spoken, onTap }: FormulaViewProps) {
  const html = blocks.join('');
  const webView = useRef<WebView>(null);
  const [height, setHeight] = useState(ONE_LINE);
  const [loads, setLoads] = useState(0);
  const [crashes, setCrashes] = useState(0);

  useEffect(() => {
    if (loads > 0) webView.current?.postMessage(JSON.stringify({ html, look }));
  }, [html, look, loads]);

  function receive({ nativeEvent }: WebViewMessageEvent) {
    const message = JSON.parse(nativeEvent.data) as PageMessage;
    if ('ready' in message) setLoads((count) => count + 1);
    else if ('height' in message) setHeight(message.height || ONE_LINE);
    else onTap?.(message);
  }

  // The system ends idle web processes when memory is short, which would leave the field blank.
  const restart = () => setCrashes((count) => count + 1);

  return (
    <View
      accessible={!onTap}
      aria-label={onTap ? undefined : spoken}
      style={{ height, pointerEvents: onTap ? 'auto' : 'none' }}
    >
      <WebView
        key={crashes}
        ref={webView}
        source={SOURCE}
        originWhitelist={['about:*']}
        onMessage={receive}
        onContentProcessDidTerminate={restart}
        onRenderProcessGone={restart}
        scrollEnabled={false}
        showsVerticalScrollIndicator={false}
        setBuiltInZoomControls={false}
        // The look already carries the system's text size.
        textZoom={100}
        style={styles.page}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
