// Me → Feedback: a message to whoever runs the server.
import { feedbackMessageSchema } from '@aqb/domain';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { z } from 'zod';

import { sendFeedback } from '../../../api/account';
import { Banner, Button, Screen, ScrollBody, TextField } from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { useDraft } from '../../../hooks/use-draft';
import { signIn } from '../../../workflows/account';
import { useConnectivity, useUnavailableReason } from '../../../stores/account';
import { runAction } from '../../../workflows/actions';
import { showToast } from '../../../stores/toasts';

/** The id changes with the text, so that sending the same words again delivers them once. */
const draftSchema = z.object({ message: z.string(), requestId: z.string() });

export function FeedbackPage() {
  const draft = useDraft('feedback', draftSchema);
  const unavailable = useUnavailableReason();
  const { online } = useConnectivity();
  const [error, setError] = useState<string>();
  const { run, busy } = useAction();
  const { message = '', requestId = '' } = draft.value ?? {};

  async function send() {
    const checked = feedbackMessageSchema.safeParse(message);
    setError(checked.error?.issues[0]?.message);
    if (!checked.success) return;
    await sendFeedback({
      requestId,
      message: checked.data,
      appVersion: `${Platform.OS} ${Constants.expoConfig?.version}`,
    });
    draft.discard();
    showToast('Thank you. Your feedback was sent.');
  }

  return (
    <Screen
      title="Feedback"
      footer={
        <Button
          label="Send"
          icon="send"
          busy={busy}
          disabled={unavailable !== null}
          onPress={() => void run(send)}
        />
      }
    >
      <ScrollBody>
        {unavailable && (
          <Banner
            tone="neutral"
            message={`You are ${online ? 'signed out' : 'offline'}. What you write is kept until you can send it.`}
            action={online ? { label: 'Sign in', onPress: () => void runAction(signIn) } : undefined}
          />
        )}
        {draft.loaded && (
          <TextField
            label="What should be better?"
            hint="It goes to whoever runs your server, with your email address and the app’s version."
            multiline
            editable={!busy}
            style={styles.message}
            value={message}
            error={error}
            onChangeText={(text) => {
              setError(undefined);
              draft.set({ message: text, requestId: randomUUID() });
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 160 } });
