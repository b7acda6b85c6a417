// The phone's daily reminder, which all plans share.
import { ListRow, RowGroup, SwitchRow } from '../../components/kit';
import { DatePicker } from '../../device/date-picker';
import { CAN_REMIND } from '../../device/reminder';
import { useSettings } from '../../stores/settings';
import { setReminder } from '../../workflows/reminder';

const USUAL_TIME = '18:00';

export function ReminderRows() {
  const time = useSettings((settings) => settings.reminderTime);
  if (!CAN_REMIND) return null;
  return (
    <RowGroup>
      <SwitchRow
        icon="bell"
        title="Daily reminder"
        value={time !== null}
        onChange={(on) => void setReminder(on ? USUAL_TIME : null)}
      />
      {time !== null && (
        <ListRow
          icon="clock"
          title="Time"
          accessory={<DatePicker label="Time" mode="time" value={time} onChange={setReminder} />}
        />
      )}
    </RowGroup>
  );
}
