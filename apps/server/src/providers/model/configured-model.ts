// The real model that the operator's settings name.
import type { Settings } from '../../config';
import type { ChatModel } from './chat-model';

/** Undefined when they name none. Its client library is loaded only when they do. */
export async function configuredModel(settings: Settings): Promise<ChatModel | undefined> {
  if (!settings.MODEL_URL || !settings.MODEL_NAME) return undefined;
  const { ChatModel } = await import('./chat-model');
  return new ChatModel({
    url: settings.MODEL_URL,
    model: settings.MODEL_NAME,
    key: settings.MODEL_KEY,
    timeoutSeconds: settings.MODEL_TIMEOUT_SECONDS,
    extraBody: settings.MODEL_EXTRA_BODY,
    takesImages: settings.MODEL_IMAGES,
  });
}
