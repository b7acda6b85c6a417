// A paper note: one scrolling page, with its tools.
import { detectShape, frameForNew, tapeAlong, type Stroke } from '@aqb/domain';
import { finishClip } from '@aqb/storage';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ScrollBody } from '../../../components/kit';
import { AddImageMenu } from '../../../components/images';
import { getDatabase } from '../../../stores/database';
import { NoteFrame, type NoteViewProps } from '../note-frame';
import { NoteHeading } from '../note-heading';
import type { Selection } from './paper-item';
import { PaperSheet } from './paper-sheet';
import { PaperToolbar } from './paper-toolbar';
import { firstStyleOf, inkToolOf, type PaperTool, type ToolStyle } from './paper-tools';
import { usePageEditor } from './use-page-editor';
import { usePageWindow } from './use-page-window';
import { useVoiceRecorder } from './use-voice-recorder';
import { clipLength } from './voice-clip';

/** In page units. */
const TEXT_BOX = { width: 700, height: 125 };
const IMAGE_SIDE = 600;

export function PaperNote(props: NoteViewProps) {
  const { note, state } = props;
  const { elements, readOnly } = state;
  const editor = usePageEditor(note);
  const { scroller, scale, near, topInView, reveal, onPageLayout, onScroll, startScroll } = usePageWindow();
  const [tool, setTool] = useState<PaperTool>('select');
  const [toolStyles, setToolStyles] = useState<Partial<Record<PaperTool, ToolStyle>>>({});
  const [selection, setSelection] = useState<Selection>();
  const style = toolStyles[tool] ?? firstStyleOf(tool);
  const selected = selection && elements.get(selection.uuid);
  const [shownHeights] = useState(() => new Map<string, number>());

  function place(size: typeof TEXT_BOX) {
    const frame = frameForNew(note.state.getState().elements, topInView(), size, shownHeights);
    reveal(frame.y);
    return frame;
  }
  const voice = useVoiceRecorder(note, async (clip) => {
    const added = await finishClip(getDatabase(), clip, topInView(), shownHeights);
    if (added?.after?.type !== 'voice') return;
    editor.remember([added]);
    reveal(added.after.y);
  });

  function select(next: Selection | undefined) {
    const leftEmpty = selected?.type === 'text' && selected.text === '' && next?.uuid !== selection?.uuid;
    if (selection && leftEmpty) editor.replace(selection.uuid, null, true);
    editor.endTyping();
    setSelection(tool === 'select' && !readOnly ? next : undefined);
  }
  function draw(stroke: Stroke) {
    if (tool === 'tape')
      return editor.add({ type: 'tape', color: stroke.color, ...tapeAlong(stroke.points) });
    const shape = tool === 'shape' ? detectShape(stroke.points) : null;
    return editor.add({ type: 'stroke', ...stroke, points: shape?.points ?? stroke.points });
  }
  function addText() {
    select(undefined);
    setSelection({
      uuid: editor.add({ type: 'text', text: '', color: 'black', ...place(TEXT_BOX) }),
      typing: true,
    });
  }
  function chooseTool(next: PaperTool) {
    select(undefined);
    setTool(next);
  }

  const additions = (
    <>
      <IconButton icon="text" label="Add text box" onPress={addText} />
      <AddImageMenu
        onAdd={(mediaId, { width, height }) => {
          const fit = IMAGE_SIDE / Math.max(width, height);
          select({
            uuid: editor.add({
              type: 'image',
              mediaId,
              ...place({ width: width * fit, height: height * fit }),
            }),
          });
        }}
      />
      <IconButton
        icon="microphone"
        label="Record voice"
        disabled={voice.seconds !== undefined}
        onPress={voice.start}
      />
      {selection && selected?.type === 'text' && !selection.typing && (
        <IconButton icon="edit" label="Edit text" onPress={() => select({ ...selection, typing: true })} />
      )}
      {selection && selected && (
        <IconButton
          icon="trash"
          label="Delete selected"
          color="wrong"
          onPress={() => editor.remove([selection.uuid])}
        />
      )}
    </>
  );
  const footer = (
    <>
      {voice.seconds !== undefined && (
        <Button
          destructive
          variant="tinted"
          icon="stop"
          label={`Stop recording, ${clipLength(voice.seconds)}`}
          onPress={voice.stop}
        />
      )}
      <PaperToolbar
        tool={tool}
        onTool={chooseTool}
        style={style}
        onStyle={(chosen) => setToolStyles({ ...toolStyles, [tool]: chosen })}
      >
        {tool === 'select' && additions}
      </PaperToolbar>
    </>
  );

  const history = !readOnly && (
    <>
      <IconButton icon="undo" label="Undo" disabled={!editor.canUndo} onPress={editor.undo} />
      <IconButton icon="redo" label="Redo" disabled={!editor.canRedo} onPress={editor.redo} />
    </>
  );

  return (
    <NoteFrame
      {...props}
      action={history}
      footer={footer}
      stopRecording={voice.seconds === undefined ? undefined : voice.stop}
    >
      <ScrollBody ref={scroller} onScroll={onScroll}>
        <NoteHeading note={note} state={state} />
        <View testID="page" onLayout={onPageLayout} style={styles.page}>
          {scale > 0 && (
            <PaperSheet
              elements={elements}
              editor={editor}
              scale={scale}
              near={near}
              tool={readOnly ? undefined : inkToolOf(tool, style)}
              selection={readOnly ? undefined : selection}
              onSelect={select}
              onMeasure={(uuid, height) => shownHeights.set(uuid, height)}
              onDraw={draw}
              onScrollStart={startScroll}
            />
          )}
        </View>
      </ScrollBody>
    </NoteFrame>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
