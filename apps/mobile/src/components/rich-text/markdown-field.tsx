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
import { Column } from '../kit/layout';
import { Text } from '../kit/text';
import { TextField } from '../kit/text-field';
import { type MarkdownFieldHandle, releaseToolbar, useActiveField } from './active-field';
import { convertField, expandImageNames, shortenImageNames } from './image-names';
import { RichText } from './rich-text';

// A phone's field grows with its text by itself.
export const GROWING = Platform.OS === 'web' && ({ fieldSizing: 'content' } as TextStyle);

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
  const shown = shortenImageNames(value);
  const input = useRef<TextInput>(null);
  const selection = useRef<TextSelection>({ start: shown.length, end: shown.length });
  const latest = useRef({ shown, onChange });
  useLayoutEffect(() => void (latest.current = { shown, onChange }));
  // The selection is the platform's, apart from the moment after an edit. Holding it would break composing.
  const [edited, setEdited] = useState<EditedText>();

  const [handle] = useState<MarkdownFieldHandle>(() => ({
    isShown: () => input.current !== null,
    read() {
      // A browser does not report the caret's move after a paste, but its field can be asked.
      const asked = input.current as Partial<HTMLTextAreaElement> | null;
      const ends = [
        asked?.selectionStart ?? selection.current.start,
        asked?.selectionEnd ?? selection.current.end,
      ];
      const typed = { text: latest.current.shown, start: Math.min(...ends), end: Math.max(...ends) };
      return convertField(typed, expandImageNames);
    },
    write(result, { reported } = { reported: false }) {
      if (!input.current) return;
      if (!reported) latest.current.onChange(result.text);
      input.current.focus();
      const typed = convertField(result, shortenImageNames);
      selection.current = typed;
      setEdited(typed);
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
        value={shown}
        selection={edited?.text === shown ? edited : undefined}
        onChangeText={(text) => {
          setEdited(undefined);
          onChange(expandImageNames(text));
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
