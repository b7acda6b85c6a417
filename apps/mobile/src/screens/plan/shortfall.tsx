// Says that a daily amount cannot cover a plan's questions in time, and what amount would.
import { counted, dailyAmountSchema } from '@aqb/domain';
import type { PlanDay } from '@aqb/storage';

import { Banner } from '../../components/kit';

export function Shortfall({ day, onAccept }: { day: PlanDay; onAccept: (amount: number) => void }) {
  const { amountNeeded, unseen } = day;
  if (amountNeeded === undefined || unseen === 0) return null;
  const needed = amountNeeded.toLocaleString();
  const isAllowed = dailyAmountSchema.safeParse(amountNeeded).success;
  return (
    <Banner
      tone="partial"
      message={`This amount cannot cover ${counted(unseen, 'unseen question')} in time. ${needed} a day would.`}
      action={isAllowed ? { label: `Use ${needed}`, onPress: () => onAccept(amountNeeded) } : undefined}
    />
  );
}
