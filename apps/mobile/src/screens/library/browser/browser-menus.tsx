// The two menus in the header of a list of questions.
import type { QuestionFilter } from '@aqb/domain';
import type { Bank } from '@aqb/storage';

import { ActionMenu } from '../../../components/kit';
import { askForFolder } from '../../../components/places/ask-for-folder';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { bankActions } from '../banks/bank-actions';
import { useTextActions } from '../bulk/use-text-actions';
import { BankCheck, DuplicateList } from '../checking/bank-check';
import { RecentChanges } from '../recent-changes';
import { TagManager } from '../tags/tag-manager';
import type { OpenSheet } from '../use-sheet';

interface BrowserMenusProps {
  /** What the questions are, such as their folder or bank. */
  name: string;
  bank: Bank | undefined;
  filter: QuestionFilter;
  /** Of the folder that the list is in. */
  folderName: string | undefined;
  total: number;
  openSheet: OpenSheet;
  onNewQuestion: () => void;
}

export function BrowserMenus({
  name,
  bank,
  filter,
  folderName,
  total,
  openSheet,
  onNewQuestion,
}: BrowserMenusProps) {
  const navigation = useAppNavigation();
  const { workspaceId, bankId, folderId } = filter;
  const textActions = useTextActions({ selection: { filter }, count: total }, name, openSheet);
  return (
    <>
      <ActionMenu
        label={bank ? 'Bank options' : 'List options'}
        actions={[
          ...textActions.map((action) => ({ ...action, disabled: action.disabled || total === 0 })),
          {
            label: 'Find duplicates',
            icon: 'copy',
            disabled: total === 0,
            onPress: () => openSheet((close) => <DuplicateList filter={filter} onClose={close} />),
          },
          {
            label: bank ? 'Check bank' : 'Check questions',
            icon: 'checkup',
            disabled: total === 0,
            onPress: () => openSheet((close) => <BankCheck filter={filter} onClose={close} />),
          },
          {
            label: 'Manage tags',
            icon: 'tag',
            onPress: () =>
              openSheet((close) => <TagManager scope={{ workspaceId, bankId }} onClose={close} />),
          },
          {
            label: 'Recent changes',
            icon: 'history',
            onPress: () => openSheet((close) => <RecentChanges onClose={close} />),
          },
          ...(bank ? bankActions(bank, openSheet) : []),
        ]}
      />
      {bank && (
        <ActionMenu
          icon="add"
          label="Add to bank"
          actions={[
            { label: 'New question', icon: 'edit', onPress: onNewQuestion },
            {
              label: 'New folder',
              icon: 'folderAdd',
              onPress: () => askForFolder({ bankId: bank.id, folderId: folderId ?? null }, folderName),
            },
            {
              label: 'Import questions',
              icon: 'import',
              onPress: () =>
                navigation.navigate('Import', {
                  bankId,
                  folderId,
                }),
            },
          ]}
        />
      )}
    </>
  );
}
