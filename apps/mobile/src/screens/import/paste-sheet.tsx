// Takes questions as pasted or typed text, and keeps it until it has been imported.
import { Button, Sheet, TextField } from '../../components/kit';

const EXAMPLE = '1. Which planet is the largest?\nA. Mars\nB. Jupiter\nAnswer: B';

interface PasteSheetProps {
  text: string;
  onChange: (text: string) => void;
  onDone: () => void;
  onClose: () => void;
}

export function PasteSheet({ text, onChange, onDone, onClose }: PasteSheetProps) {
  return (
    <Sheet
      title="Paste text"
      onClose={onClose}
      footer={<Button label="Continue" disabled={!text.trim()} onPress={onDone} />}
    >
      <TextField
        label="Questions"
        hint="A typed list with its answers, or rows copied from a spreadsheet."
        placeholder={EXAMPLE}
        value={text}
        onChangeText={onChange}
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        style={{ height: 220 }}
      />
    </Sheet>
  );
}
