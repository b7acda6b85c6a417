// A large number over what it counts.
import { Column, Text } from '../../components/kit';

export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap="none"
      style={{ flexGrow: 1, maxWidth: '100%' }}
    >
      <Text variant="heading">{value}</Text>
      <Text variant="secondary">{label}</Text>
    </Column>
  );
}
