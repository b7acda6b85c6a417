// Text inputs: a labelled field with its error, and the rounded search field.
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fonts, radius, space, themedStyles, TOUCH_TARGET, usePalette } from '../../theme';
import { IconButton } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTextScale } from './text-scale';

/** The message under a field. Draws nothing when there is none. */
export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
      <Icon name="error" size={17} color="wrong" />
      <Text variant="label" color="wrong" style={{ flex: 1 }}>
        {message}
      </Text>
    </Row>
  );
}

/**
 * A sheet's content gets its owner's state one render late. Shown that stale value, a phone's field would take
 * each keystroke back and enter it again, which moves the caret and breaks composing, as of Chinese.
 */
function Input({ value, onChangeText, ...input }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { limit } = useTextScale();
  const [justTyped, setJustTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It has to last for exactly one render.
  useEffect(() => setJustTyped(undefined), [justTyped]);
  return (
    <TextInput
      maxFontSizeMultiplier={limit}
      {...input}
      value={value === undefined ? undefined : (justTyped ?? value)}
      onChangeText={(text) => {
        setJustTyped(text);
        onChangeText?.(text);
      }}
    />
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Sits inside the field, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const colors = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="label" color="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, !!error && styles.invalid, focused && styles.focused]}>
        <Input
          aria-label={label}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={colors.scheme}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {hint && !error ? <Text variant="secondary">{hint}</Text> : <FieldError message={error} />}
    </Column>
  );
}

interface SearchFieldProps {
  /** Also the placeholder, where it fits, such as "Search questions". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const styles = useStyles();
  const colors = usePalette();
  const { scale } = useTextScale();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, styles.search, focused && styles.focused]}>
      <Icon name="search" size={18} color="secondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={scale > 1.2 ? 'Search' : label}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={colors.scheme}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, styles.searchInput]}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" color="secondary" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.tones.wrong.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 10,
    fontFamily: fonts.regular,
    // Safari zooms in on anything smaller.
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  search: { paddingLeft: 12, borderColor: colors.card },
  searchInput: { paddingHorizontal: space.sm },
}));
