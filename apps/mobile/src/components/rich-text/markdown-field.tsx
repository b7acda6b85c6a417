// A text field for Markdown. The toolbar edits it, and a live preview appears below once it has markup.
import { type EditedText, hasMarkup, type TextSelection } from '@aqb/domain';
import {
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, type TextInput, type TextStyle } from 'react-native';

import { radius, themedStyles } from '../../theme';
import { Column } from '../layout';
import { Text } from '../text';
import { TextField } from '../text-field';
import { type MarkdownFieldHandle, releaseToolbar, useActiveField } from './active-field';
import { RichText } from './rich-text';

// A phone's field grows with its text by itself.
const GROWING = Platform.OS === 'web' && ({ fieldSizing: 'content' } as TextStyle);

interface MarkdownFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  hideLabel?: boolean;
  placeholder?: string;
  hint?: string;
  error?: string;
  minHeight?: number;
  /** The toolbar acts on this field until another is touched. */
  primary?: boolean;
  autoFocus?: boolean;
  /** Turn it off where the screen shows a preview of its own. */
  preview?: boolean;
  trailing?: ReactNode;
  ref?: Ref<MarkdownFieldHandle>;
}

export function MarkdownField({
  value,
  onChange,
  minHeight,
  primary,
  preview = true,
  ref,
  ...field
}: MarkdownFieldProps) {
  const input = useRef<TextInput>(null);
  const selection = useRef<TextSelection>({ start: value.length, end: value.length });
  const latest = useRef({ value, onChange });
  useLayoutEffect(() => void (latest.current = { value, onChange }));
  // The selection is the platform's, apart from the moment after an edit. Holding it would break composing.
  const [edited, setEdited] = useState<EditedText>();

  const [handle] = useState<MarkdownFieldHandle>(() => ({
    read() {
      const text = latest.current.value;
      const [start = 0, end = 0] = [selection.current.start, selection.current.end].sort((a, b) => a - b);
      return { text, start: Math.min(start, text.length), end: Math.min(end, text.length) };
    },
    write(result, { reported } = { reported: false }) {
      if (!input.current) return;
      if (!reported) latest.current.onChange(result.text);
      input.current.focus();
      selection.current = result;
      setEdited(result);
    },
  }));
  useImperativeHandle(ref, () => handle, [handle]);
  useEffect(() => {
    if (primary) useActiveField.setState({ field: handle });
    return () => void (useActiveField.getState().field === handle && releaseToolbar());
  }, [primary, handle]);

  return (
    <Column gap="xs">
      <TextField
        {...field}
        ref={input}
        multiline
        scrollEnabled={false}
        value={value}
        selection={edited?.text === value ? edited : undefined}
        onChangeText={(text) => {
          setEdited(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setEdited(undefined);
        }}
        onFocus={() => useActiveField.setState({ field: handle })}
        style={[GROWING, minHeight !== undefined && { minHeight }]}
      />
      {preview && <FieldPreview label={field.label} markdown={value} />}
    </Column>
  );
}

function FieldPreview({ label, markdown }: { label: string; markdown: string }) {
  const styles = useStyles();
  const shown = useDeferredValue(markdown);
  if (!hasMarkup(shown)) return null;
  return (
    <Column gap="xs" role="group" aria-label={`Preview of ${label.toLowerCase()}`} style={styles.preview}>
      <Text variant="caption" color="secondary" aria-hidden>
        Preview
      </Text>
      <RichText markdown={shown} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { padding: 12, paddingTop: 8, borderRadius: radius.card, backgroundColor: colors.card },
}));
