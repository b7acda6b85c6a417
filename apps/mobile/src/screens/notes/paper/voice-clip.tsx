// A voice clip on the page: its length, or how far it has played.
import { mediaExtension, Refusal, type MediaId } from '@aqb/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { Icon, Tappable, Text } from '../../../components/kit';
import { playClip } from '../../../device/voice';
import { useInView } from '../../../hooks/use-in-view';
import { useMediaUri } from '../../../hooks/use-media-uri';
import { showError } from '../../../stores/toasts';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../../theme';

/** In page units, like the frame around it. */
const LABEL_SIZE = 44;

const MISSING = 'This clip’s sound is not on this device. Sync or restore it from where it was recorded.';
const UNPLAYABLE = 'This device cannot play this clip. Try it where it was recorded.';
const UNPLAYABLE_WEBM =
  'This clip was recorded in a browser as WebM, which this device cannot play. Open the note in that browser.';

export const clipLength = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

interface VoiceClipProps {
  mediaId: MediaId;
  durationSec: number;
  /** Screen points to a page unit. */
  scale: number;
  playing: boolean;
  onPress: () => void;
  onEnd: () => void;
}

export function VoiceClip({ mediaId, durationSec, scale, playing, onPress, onEnd }: VoiceClipProps) {
  const styles = useStyles();
  const size = LABEL_SIZE * scale;
  return (
    <Tappable
      aria-label={`${playing ? 'Stop' : 'Play'} voice clip, ${clipLength(durationSec)}`}
      onPress={onPress}
      style={styles.clip}
    >
      <Icon name={playing ? 'stop' : 'play'} size={size} color="accent" filled />
      <Text
        variant="strong"
        color="accent"
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: size, lineHeight: size * 1.4 }}
      >
        {playing ? <Playback id={mediaId} onEnd={onEnd} /> : clipLength(durationSec)}
      </Text>
    </Tappable>
  );
}

/** Plays for as long as it is shown, and shows how far it has come. */
function Playback({ id, onEnd }: { id: MediaId; onEnd: () => void }) {
  const uri = useMediaUri(id);
  const inView = useInView();
  const [seconds, setSeconds] = useState(0);
  const end = useEffectEvent((failed: boolean) => {
    const unplayable = mediaExtension(id) === 'webm' ? UNPLAYABLE_WEBM : UNPLAYABLE;
    if (failed) showError(new Refusal(uri ? unplayable : MISSING));
    onEnd();
  });
  useEffect(() => {
    if (uri === null || !inView) return end(uri === null);
    return uri ? playClip(uri, { onProgress: setSeconds, onEnd: (failed) => end(failed) }) : undefined;
  }, [uri, inView]);
  return clipLength(seconds);
}

const useStyles = themedStyles((colors) => ({
  clip: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.tones.accent.tint,
  },
}));
