// Sets a plan's exam date, daily amount and banks.
import { counted, planSettingsSchema, shiftDay, toggled } from '@aqb/domain';
import { listBanks, type Plan, readPlanDay, savePlan } from '@aqb/storage';
import { useState } from 'react';

import {
  Button,
  CheckRow,
  Column,
  FieldError,
  ListRow,
  RowGroup,
  Sheet,
  SwitchRow,
  TextField,
} from '../../components/kit';
import { DatePicker } from '../../device/date-picker';
import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useToday } from '../../hooks/use-today';
import { useWorkspace } from '../../stores/workspaces';
import { offerUndo } from '../../workflows/actions';
import { Shortfall } from './shortfall';

const USUAL = { days: 30, dailyAmount: 30 };

interface PlanFormProps {
  /** Left out for a new plan, which starts with `bankIds`. */
  plan?: Plan;
  bankIds?: number[];
  onClose: () => void;
}

export function PlanForm({ plan, bankIds: firstBankIds = [], onClose }: PlanFormProps) {
  const today = useToday();
  const { id: workspaceId } = useWorkspace();
  const { run, busy } = useAction();
  const { data: banks = [] } = useLiveQuery((db) => listBanks(db, workspaceId, 'name'), [workspaceId]);
  const [bankIds, setBankIds] = useState(plan?.bankIds ?? firstBankIds);
  const [hasExam, setHasExam] = useState(plan?.examDay !== null);
  const [examDay, setExamDay] = useState(plan?.examDay ?? shiftDay(today, USUAL.days));
  const [amount, setAmount] = useState(String(plan?.dailyAmount ?? USUAL.dailyAmount));
  const [submitted, setSubmitted] = useState(false);

  const { data: settings, error } = planSettingsSchema.safeParse({
    bankIds,
    examDay: hasExam ? examDay : null,
    // Full-width digits are digits too.
    dailyAmount: Number(amount.normalize('NFKC')),
  });
  const errorOf = (field: string) =>
    submitted ? error?.issues.find(({ path }) => path[0] === field)?.message : undefined;
  const { data: day } = useLiveQuery(
    async (db) => settings && readPlanDay(db, { ...settings, startDay: today }, today),
    [settings, today],
  );

  function save() {
    setSubmitted(true);
    if (!settings) return;
    void run(async (database) => {
      const label = { code: plan ? 'planEdited' : 'planCreated' } as const;
      const saved = await database.change(label, (tx) => savePlan(tx, workspaceId, settings, plan?.id));
      onClose();
      offerUndo(saved);
    });
  }

  return (
    <Sheet
      title={plan ? 'Edit plan' : 'New study plan'}
      onClose={onClose}
      footer={<Button label="Save plan" busy={busy} onPress={save} />}
    >
      <Column>
        <RowGroup
          footnote={
            hasExam ? undefined : 'Each question comes back when your recall of it falls to about 90%.'
          }
        >
          <SwitchRow icon="exam" title="I have an exam" value={hasExam} onChange={setHasExam} />
          {hasExam && (
            <ListRow
              icon="calendar"
              title="Date"
              accessory={
                <DatePicker
                  label="Exam date"
                  mode="date"
                  value={examDay}
                  earliest={today}
                  onChange={setExamDay}
                />
              }
            />
          )}
        </RowGroup>
        <FieldError message={errorOf('examDay')} />
      </Column>
      <TextField
        label="Questions a day"
        hint="New ones and reviews together"
        inputMode="numeric"
        selectTextOnFocus
        value={amount}
        onChangeText={setAmount}
        onSubmitEditing={save}
        error={errorOf('dailyAmount')}
      />
      {day && <Shortfall day={day} onAccept={(needed) => setAmount(String(needed))} />}
      <Column>
        <RowGroup heading="Banks">
          {banks.map(({ id, name, questionCount }) => (
            <CheckRow
              key={id}
              title={name}
              subtitle={counted(questionCount, 'question')}
              value={bankIds.includes(id)}
              onChange={() => setBankIds(toggled(bankIds, id))}
            />
          ))}
        </RowGroup>
        <FieldError message={errorOf('bankIds')} />
      </Column>
    </Sheet>
  );
}
