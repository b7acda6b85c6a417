// The tutor: the question, the thread as bubbles, and a bar to write in.
import { counted, CREDIT_PRICES } from '@aqb/domain';
import { listTutorMessages, readAttempt, type TutorMessage } from '@aqb/storage';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { z } from 'zod';

import { useDraft } from '../../hooks/use-draft';
import { useLiveQuery } from '../../hooks/use-live-query';
import { usePaidAction, usePaidRequest, withRequest } from '../../hooks/use-paid-action';
import { startPaidWork } from '../../workflows/ai';
import { radius, space, themedStyles } from '../../theme';
import { AiWarning } from '../kit/ai-warning';
import { LabelledCard, QuestionText } from '../attempts';
import { Badge } from '../kit/badge';
import { IconButton } from '../kit/button';
import { Column, Row } from '../kit/layout';
import { GROWING, RichText } from '../rich-text';
import { Sheet } from '../kit/sheet';
import { FailedPart, Loading } from '../kit/states';
import { Text } from '../kit/text';
import { TextField } from '../kit/text-field';
import { PaidStatus } from './paid-status';

const messageSchema = z.string();

function Bubble({ role, text, sample }: Omit<TutorMessage, 'id'>) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles[role]]}>
      {sample === 1 && <Badge tone="partial" label="Sample, not a real AI" />}
      {role === 'tutor' ? <RichText markdown={text} /> : <Text>{text}</Text>}
    </View>
  );
}

export function TutorSheet({ attemptId, onClose }: { attemptId: number; onClose: () => void }) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const { data, error, reload } = useLiveQuery(
    async (db) => ({
      attempt: await readAttempt(db, attemptId),
      thread: await listTutorMessages(db, attemptId),
    }),
    [attemptId],
  );
  const { attempt, thread = [] } = data ?? {};
  const draft = useDraft(`tutor:${attemptId}`, messageSchema);
  const request = usePaidRequest('tutor', attemptId);
  // A message is kept with its request until the reply comes, and is offered again if none does.
  const typed = draft.value ?? request?.details.message ?? '';
  const action = usePaidAction((database) =>
    startPaidWork(database, (ai, accountId) => ai.tutor(accountId, attemptId, typed)).then(draft.discard),
  );
  const ask = withRequest(action, request, () => draft.set(typed));

  const inputBar = (
    <>
      <PaidStatus action={ask} doing="The tutor is writing…" />
      <Row align="flex-end">
        <Column grow>
          <TextField
            label="Message"
            hideLabel
            placeholder="Ask about this question"
            multiline
            style={[styles.input, GROWING]}
            editable={draft.loaded && !ask.busy}
            value={ask.busy ? '' : typed}
            onChangeText={draft.set}
          />
        </Column>
        <IconButton
          icon="send"
          label="Send"
          disabled={ask.busy || !!ask.unavailable || !typed.trim()}
          onPress={ask.start}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      fill
      title="Tutor"
      subtitle={`${counted(CREDIT_PRICES.tutorReply, 'credit')} a reply`}
      onClose={onClose}
      footer={inputBar}
    >
      <ScrollView
        ref={scroller}
        focusable
        role="group"
        aria-label="Conversation"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.thread}
        onContentSizeChange={() =>
          (thread.length > 0 || ask.busy) && scroller.current?.scrollToEnd({ animated: false })
        }
      >
        {attempt?.content && (
          <LabelledCard label="Question">
            <QuestionText
              stem={attempt.content.stem}
              options={attempt.content.options.map(({ text }) => text)}
            />
          </LabelledCard>
        )}
        <FailedPart title="The thread could not be loaded" error={error} onRetry={reload} />
        {attempt === undefined && !error && <Loading />}
        {attempt && thread.length === 0 && !ask.busy && (
          <Text color="secondary" centered>
            Ask for a hint, or why an answer is right.
          </Text>
        )}
        <Column role="log" aria-label="Thread">
          {thread.map(({ id, ...message }) => (
            <Bubble key={id} {...message} />
          ))}
          {ask.busy && <Bubble role="user" text={typed} sample={0} />}
        </Column>
        <AiWarning />
      </ScrollView>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  thread: { padding: space.md, gap: space.md },
  bubble: { maxWidth: '88%', padding: space.sm + space.xs, gap: space.xs, borderRadius: radius.card },
  user: { alignSelf: 'flex-end', backgroundColor: colors.tones.accent.tint },
  // A typeset reply has no width of its own.
  tutor: { width: '88%', backgroundColor: colors.card },
  input: { minHeight: 44, maxHeight: 120 },
}));
