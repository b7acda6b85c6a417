// How a folder or tag is going: its size, what is still wrong, how much was practised and the accuracy.
import { counted } from '@aqb/domain';
import type { Standing } from '@aqb/storage';

import { Text } from '../../components';

export function StandingLine({ standing, extra }: { standing: Standing; extra?: string }) {
  const { questionCount, practised, rightAnswers, gradedAnswers, wrong } = standing;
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
