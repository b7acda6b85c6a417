// A sheet for choosing the workspace that a bank or a note moves to.
import { counted } from '@aqb/domain';
import type { WorkspaceSummary } from '@aqb/storage';
import type { ReactNode } from 'react';

import { useWorkspaces } from '../../stores/workspaces';
import { ListRow, RowGroup, Sheet, Text } from '../kit';

interface WorkspaceChoiceProps {
  /** The name of what moves. */
  subject: string;
  fromId: number;
  footnote: string;
  onChoose: (workspace: WorkspaceSummary) => void;
  onClose: () => void;
  /** Options, above the workspaces. */
  children?: ReactNode;
}

export function WorkspaceChoice({
  subject,
  fromId,
  footnote,
  onChoose,
  onClose,
  children,
}: WorkspaceChoiceProps) {
  const others = useWorkspaces((state) => state.workspaces).filter(({ id }) => id !== fromId);
  const choose = (workspace: WorkspaceSummary) => {
    onClose();
    onChoose(workspace);
  };
  return (
    <Sheet title="Move to workspace" subtitle={subject} onClose={onClose}>
      {others.length === 0 ? (
        <Text color="secondary">
          This is your only workspace. Create another from the top of the Library.
        </Text>
      ) : (
        <>
          {children}
          <RowGroup footnote={footnote}>
            {others.map((workspace) => (
              <ListRow
                key={workspace.id}
                icon="workspace"
                title={workspace.name}
                subtitle={counted(workspace.bankCount, 'bank')}
                onPress={() => choose(workspace)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
