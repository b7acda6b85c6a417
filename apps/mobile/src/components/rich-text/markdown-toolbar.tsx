// Formatting buttons for the Markdown field in use. Put it in a screen's or sheet's footer, above the keyboard.
import {
  insertFormula,
  insertImage,
  insertTable,
  type TextEdit,
  toggleBold,
  toggleBullets,
  toggleCode,
  toggleHeading,
  toggleItalic,
  toggleNumbers,
} from '@aqb/domain';
import { useState, type ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { IconButton } from '../kit/button';
import type { IconName } from '../kit/icon';
import { AddImageMenu } from '../images/add-image-menu';
import { Column } from '../kit/layout';
import { Tappable } from '../kit/tappable';
import { Text } from '../kit/text';
import { useActiveField } from './active-field';
import { FORMULA_SNIPPETS } from './formula-snippets';

const TOOLS: { icon: IconName; label: string; edit: TextEdit }[] = [
  { icon: 'bold', label: 'Bold', edit: toggleBold },
  { icon: 'italic', label: 'Italic', edit: toggleItalic },
  { icon: 'heading', label: 'Heading', edit: toggleHeading },
  { icon: 'list', label: 'Bulleted list', edit: toggleBullets },
  { icon: 'listNumbered', label: 'Numbered list', edit: toggleNumbers },
  { icon: 'code', label: 'Code', edit: toggleCode },
  { icon: 'table', label: 'Table', edit: insertTable },
];

interface StripProps {
  label: string;
  style: ViewStyle;
  idle?: boolean;
  children: ReactNode;
}

/** While its buttons are disabled, the strip itself takes the focus, so that a keyboard can still scroll it. */
function Strip({ label, style, idle, children }: StripProps) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      tabIndex={idle ? 0 : undefined}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={style}
    >
      {children}
    </ScrollView>
  );
}

/** `onLateImage` takes a picture that was ready only after its field had left the screen. */
export function MarkdownToolbar({ onLateImage }: { onLateImage?: (insert: TextEdit) => void }) {
  const styles = useStyles();
  const field = useActiveField((state) => state.field);
  const [showSnippets, setShowSnippets] = useState(false);
  const apply = (edit: TextEdit) => field?.write(edit(field.read()));

  return (
    <Column gap="xs" role="toolbar" aria-label="Formatting" style={styles.bar}>
      {showSnippets && field && (
        <Strip label="Symbols" style={styles.snippets}>
          {FORMULA_SNIPPETS.map((snippet) => (
            <Tappable
              key={snippet.name}
              aria-label={snippet.name}
              onPress={() => apply(insertFormula(snippet))}
              style={styles.snippet}
            >
              <Text>{snippet.face}</Text>
            </Tappable>
          ))}
        </Strip>
      )}
      <Strip label="Tools" style={styles.tools} idle={!field}>
        <IconButton
          icon="formula"
          label="Formula"
          color="text"
          selected={showSnippets && !!field}
          disabled={!field}
          onPress={() => setShowSnippets(!showSnippets)}
        />
        <AddImageMenu
          color="text"
          disabled={!field}
          onAdd={(id) => (field?.isShown() ? apply : onLateImage)?.(insertImage(id))}
        />
        {TOOLS.map(({ icon, label, edit }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            color="text"
            disabled={!field}
            onPress={() => apply(edit)}
          />
        ))}
      </Strip>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  // Reaches the screen's edges from inside a footer's margins.
  bar: { marginHorizontal: -space.md, marginVertical: -6 },
  tools: { flexGrow: 1, justifyContent: 'space-evenly' },
  snippets: { gap: space.xs, paddingHorizontal: space.sm },
  snippet: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
