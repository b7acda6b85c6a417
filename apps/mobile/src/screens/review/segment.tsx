// What Review's lists are given, and History's frame: the segments and filters above, and Practise below.
import { counted, type PracticeSource } from '@aqb/domain';
import { listBanks } from '@aqb/storage';
import { useState, type ReactNode } from 'react';

import { Button, ChipRow, ChoiceChip } from '../../components/kit';
import { TabScreen } from '../../components/tab-screen';
import { useAppNavigation, type DetailRoute } from '../../hooks/use-app-navigation';
import { useLiveQuery } from '../../hooks/use-live-query';

export interface SegmentProps {
  workspaceId: number;
  detail: DetailRoute<number>;
  /** The control that switches between segments. */
  switcher: ReactNode;
}

/** The bank that a list is narrowed to, if it still exists, and the chip that chooses it. */
export function useBankFilter(workspaceId: number) {
  const [chosenId, setChosenId] = useState<number>();
  const banks = useLiveQuery((db) => listBanks(db, workspaceId, 'name'), [workspaceId]).data ?? [];
  const bankId = banks.find(({ id }) => id === chosenId)?.id;
  const choices = [
    { value: undefined, label: 'All banks' },
    ...banks.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return {
    bankId,
    chip: <ChoiceChip title="Bank" choices={choices} value={bankId} onChange={setChosenId} />,
  };
}

interface SegmentFrameProps extends Pick<SegmentProps, 'switcher'> {
  /** How many rows the list has, once that is known, and what they are. */
  total: number | undefined;
  noun: string;
  /** Chips that narrow the list. */
  filters: ReactNode;
  /** What Practise starts from. An empty list leads to all of the workspace's questions. */
  source: PracticeSource;
  children: ReactNode;
}

export function SegmentFrame({ switcher, total, noun, filters, source, children }: SegmentFrameProps) {
  const navigation = useAppNavigation();
  return (
    <TabScreen
      title="Review"
      // A blank keeps the title in its place until the count is in.
      subtitle={total === undefined ? ' ' : counted(total, noun)}
      footer={
        <Button
          label="Practise"
          icon="play"
          onPress={() =>
            navigation.navigate('PracticeSetup', {
              source: total === 0 ? { workspaceId: source.workspaceId } : source,
            })
          }
        />
      }
    >
      {switcher}
      <ChipRow>{filters}</ChipRow>
      {children}
    </TabScreen>
  );
}
