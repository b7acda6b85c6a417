// Me → Appearance: light, dark or whatever the device uses.
import { ListRow, RowGroup, Screen, ScrollBody, type IconName } from '../../components/kit';
import { useSettings, type Appearance } from '../../stores/settings';

const CHOICES: { appearance: Appearance; title: string; icon: IconName }[] = [
  { appearance: 'system', title: 'System', icon: 'refresh' },
  { appearance: 'light', title: 'Light', icon: 'sun' },
  { appearance: 'dark', title: 'Dark', icon: 'moon' },
];

export const useAppearanceLabel = () =>
  useSettings((settings) => CHOICES.find(({ appearance }) => appearance === settings.appearance)?.title);

export function AppearancePage() {
  const chosen = useSettings((settings) => settings.appearance);
  return (
    <Screen title="Appearance">
      <ScrollBody>
        <RowGroup heading="Theme" footnote="System follows this device. Text size follows it too.">
          {CHOICES.map(({ appearance, title, icon }) => (
            <ListRow
              key={appearance}
              title={title}
              icon={icon}
              checked={appearance === chosen}
              onPress={() => useSettings.setState({ appearance })}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
