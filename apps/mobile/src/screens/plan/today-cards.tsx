// The top of the Library: what to study today, or an offer to plan that.
import { Button, FailedPart, ListRow, RowGroup } from '../../components/kit';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { TodayCard } from './today-card';
import { usePlans } from './use-plans';

export function TodayCards({ onPlan }: { onPlan: () => void }) {
  const navigation = useAppNavigation();
  const { data: plans, error, reload } = usePlans();
  if (!plans) return <FailedPart title="Today’s plan could not be loaded" error={error} onRetry={reload} />;
  if (plans.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="calendar"
          title="Plan your study"
          subtitle="See what to study each day"
          onPress={onPlan}
        />
      </RowGroup>
    );
  }
  return plans.map(({ plan, day }) => (
    <TodayCard key={plan.id} plan={plan} day={day}>
      <Button
        grow
        variant="tinted"
        label="Readiness"
        spokenLabel={`Readiness for ${plan.name}`}
        onPress={() => navigation.navigate('Plan', { planId: plan.id })}
      />
    </TodayCard>
  ));
}
