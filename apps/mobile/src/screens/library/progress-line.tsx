// How a folder or tag is going: its size, what is still wrong, how much was practised and the accuracy.
import { counted } from '@aqb/domain';
import type { GroupProgress } from '@aqb/storage';

import { Text } from '../../components/kit';

export function ProgressLine({ progress, extra }: { progress: GroupProgress; extra?: string }) {
  const { questionCount, practised, rightAnswers, gradedAnswers, wrong } = progress;
  const size = [counted(questionCount, 'question'), extra].filter(Boolean).join(' · ');
  if (practised === 0) return <Text variant="secondary">{size}</Text>;
  const accuracy = Math.round((100 * rightAnswers) / gradedAnswers);
  return (
    <>
      <Text variant="secondary">
        {`${size} · `}
        <Text
          variant="secondary"
          color={wrong > 0 ? 'wrong' : 'secondary'}
        >{`${wrong.toLocaleString()} wrong`}</Text>
      </Text>
      <Text variant="secondary">{`${practised.toLocaleString()} practised · ${accuracy}% right`}</Text>
    </>
  );
}
