// A rich note, to read or to write in Markdown.
import type { TextEdit } from '@aqb/domain';
import { useState } from 'react';

import { IconButton, ScrollBody } from '../../components/kit';
import { BesidePreview, MarkdownField, MarkdownToolbar } from '../../components/rich-text';
import { NoteBody } from './note-body';
import { NoteFrame, type NoteViewProps } from './note-frame';
import { NoteHeading } from './note-heading';

export function RichNote(props: NoteViewProps) {
  const { note, state } = props;
  const { markdown } = state.text;
  const [wantsToWrite, setWantsToWrite] = useState(markdown === '' || state.unsaved);
  const writing = wantsToWrite && !state.readOnly;
  const heading = <NoteHeading note={note} state={state} />;
  const body = !state.readOnly && <NoteBody markdown={markdown} />;

  function append(insert: TextEdit) {
    const text = note.state.getState().text.markdown;
    note.setText({ markdown: insert({ text, start: text.length, end: text.length }).text });
  }

  const toggle = !state.readOnly && (
    <IconButton
      icon={writing ? 'eye' : 'edit'}
      label={writing ? 'Read' : 'Edit'}
      onPress={() => setWantsToWrite(!writing)}
    />
  );
  return (
    <NoteFrame {...props} action={toggle} footer={writing && <MarkdownToolbar onLateImage={append} />}>
      {writing ? (
        <BesidePreview preview={body}>
          {() => (
            <>
              {heading}
              <MarkdownField
                primary
                hideLabel
                label="Note"
                placeholder="Write in Markdown. Put a formula between dollar signs, as in $E = mc^2$."
                preview={false}
                minHeight={320}
                value={markdown}
                onChange={(typed) => note.setText({ markdown: typed })}
              />
            </>
          )}
        </BesidePreview>
      ) : (
        <ScrollBody>
          {heading}
          {body}
        </ScrollBody>
      )}
    </NoteFrame>
  );
}
