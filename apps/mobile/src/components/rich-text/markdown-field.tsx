// A text field for Markdown, with its pictures in place. The toolbar edits it, and markup is previewed below.
import {
  type EditedText,
  hasMarkup,
  insertImage,
  joinParts,
  selectionInField,
  splitAtPictures,
  type TextSelection,
} from '@aqb/domain';
import {
  Fragment,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, type TextInput, type TextStyle, View } from 'react-native';

import { listenForImages } from '../../device/pasted-images';
import { useImageAttachment } from '../../hooks/use-image-attachment';
import { useInView } from '../../hooks/use-in-view';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Button } from '../kit/button';
import { Column } from '../kit/layout';
import { Text } from '../kit/text';
import { TextField } from '../kit/text-field';
import { type MarkdownFieldHandle, releaseToolbar, useActiveField } from './active-field';
import { FieldPicture } from './field-picture';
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

/** The selection in one of the field's texts. */
type Caret = TextSelection & { index: number };

export function MarkdownField({
  value,
  onChange,
  minHeight,
  primary,
  preview = true,
  ref,
  ...field
}: MarkdownFieldProps) {
  const [asText, setAsText] = useState(false);
  const partsOf = (text: string) =>
    asText ? { texts: [text], pictures: [], starts: [0] } : splitAtPictures(text);
  const parts = partsOf(value);
  const { texts, pictures } = parts;
  const inputs = useRef<(TextInput | null)[]>([]);
  const caret = useRef<Caret>({ index: texts.length - 1, start: Infinity, end: Infinity });
  const latest = useRef({ parts, partsOf, onChange });
  useLayoutEffect(() => void (latest.current = { parts, partsOf, onChange }));
  // The selection is the platform's, apart from the moment after an edit. Holding it would break composing.
  const [edited, setEdited] = useState<Caret & EditedText>();
  // The text after a new picture has no input until it is drawn.
  useEffect(() => void (edited && inputs.current[edited.index]?.focus()), [edited]);

  const [handle] = useState<MarkdownFieldHandle>(() => ({
    isShown: () => !!inputs.current[0],
    read() {
      const index = Math.min(caret.current.index, latest.current.parts.pictures.length);
      // A browser does not report the caret's move after a paste, but its field can be asked.
      const asked = inputs.current[index] as Partial<HTMLTextAreaElement> | null;
      const ends = [asked?.selectionStart ?? caret.current.start, asked?.selectionEnd ?? caret.current.end];
      const text = shortenImageNames(latest.current.parts.texts[index] ?? '');
      const typed = { text, start: Math.min(...ends), end: Math.max(...ends) };
      return selectionInField(latest.current.parts, index, convertField(typed, expandImageNames));
    },
    write(result, { reported } = { reported: false }) {
      if (!inputs.current[0]) return;
      if (!reported) latest.current.onChange(result.text);
      const { texts: written, starts } = latest.current.partsOf(result.text);
      const index = starts.filter((start) => start <= result.start).length - 1;
      const [text = '', offset = 0] = [written[index], starts[index]];
      const typed = convertField(
        { text, start: result.start - offset, end: result.end - offset },
        shortenImageNames,
      );
      inputs.current[index]?.focus();
      caret.current = { ...typed, index };
      setEdited({ ...typed, index });
    },
  }));
  useImperativeHandle(ref, () => handle, [handle]);
  useEffect(() => {
    if (primary) useActiveField.setState({ field: handle });
    return () => void (useActiveField.getState().field === handle && releaseToolbar());
  }, [primary, handle]);

  const frame = useRef<View>(null);
  const { attachFiles } = useImageAttachment((id) => handle.write(insertImage(id)(handle.read())));
  const onImages = useEffectEvent(attachFiles);
  useEffect(
    () => (frame.current ? listenForImages(frame.current, (images) => onImages(images)) : undefined),
    [],
  );

  // A picture that is dropped beside every field goes to the one in use, and does not start an import.
  const takesStrays = useActiveField(({ field: active }) => (active ? active === handle : !!primary));
  const inView = useInView();
  useEffect(
    () => (takesStrays && inView ? listenForImages('page', (images) => onImages(images)) : undefined),
    [takesStrays, inView],
  );

  const replacing = <Item,>(items: readonly Item[], index: number, item: Item) =>
    items.map((other, at) => (at === index ? item : other));
  const lowest = pictures.length > 0 ? TOUCH_TARGET : minHeight;
  return (
    <View ref={frame} style={{ gap: space.xs }}>
      {texts.map(shortenImageNames).map((shown, index) => {
        const picture = pictures[index];
        const continued = {
          label: `${field.label}, after picture ${index}`,
          hideLabel: true,
          placeholder: 'Text after the picture',
        };
        return (
          <Fragment key={index}>
            <TextField
              {...(index === 0 ? field : continued)}
              ref={(input) => void (inputs.current[index] = input)}
              multiline
              scrollEnabled={false}
              value={shown}
              selection={edited?.index === index && edited.text === shown ? edited : undefined}
              onChangeText={(text) => {
                setEdited(undefined);
                onChange(joinParts(replacing(texts, index, expandImageNames(text)), pictures));
              }}
              onSelectionChange={({ nativeEvent }) => {
                caret.current = { ...nativeEvent.selection, index };
                setEdited(undefined);
              }}
              onFocus={() => {
                if (caret.current.index !== index) caret.current = { index, start: Infinity, end: Infinity };
                useActiveField.setState({ field: handle });
              }}
              style={[GROWING, lowest !== undefined && { minHeight: lowest }]}
            />
            {picture && (
              <FieldPicture
                picture={picture}
                number={index + 1}
                onChange={(changed) => onChange(joinParts(texts, replacing(pictures, index, changed)))}
                onShowAsText={() => setAsText(true)}
              />
            )}
          </Fragment>
        );
      })}
      {asText && (
        <Button variant="plain" icon="image" label="Show the pictures" onPress={() => setAsText(false)} />
      )}
      {preview && <FieldPreview label={field.label} markdown={value} />}
    </View>
  );
}

function FieldPreview({ label, markdown }: { label: string; markdown: string }) {
  const styles = useStyles();
  const shown = useDeferredValue(markdown);
  if (!splitAtPictures(shown).texts.some(hasMarkup)) return null;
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
