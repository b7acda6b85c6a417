// The footer while questions are selected: the commonest actions under the thumb, and a sheet for the rest.
import { counted } from '@aqb/domain';
import {
  type Bank,
  copyQuestions,
  deleteQuestions,
  favoriteQuestions,
  moveQuestions,
  pauseQuestions,
  type Transaction,
} from '@aqb/storage';
import { StyleSheet } from 'react-native';

import {
  Button,
  Icon,
  type IconName,
  ListRow,
  type MenuAction,
  Row,
  RowGroup,
  Sheet,
  Tappable,
  Text,
  TextScale,
} from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { offerUndo } from '../../../workflows/actions';
import { TOUCH_TARGET } from '../../../theme';
import type { Chosen } from '../browser/use-selection';
import { PlaceChange } from '../place-change';
import type { OpenSheet } from '../use-sheet';
import { RetagSheet } from './retag-sheet';
import { StemSheet } from './stem-sheet';
import { useTextActions } from './use-text-actions';

interface BulkBarProps {
  chosen: Chosen;
  /** What the list holds, such as its bank or folder. */
  name: string;
  bank: Bank | undefined;
  folderId: number | undefined;
  openSheet: OpenSheet;
  onReorder: () => void;
  onDone: () => void;
}

const questions = (count: number) => counted(count, 'question');

export function BulkBar({ chosen, name, bank, folderId, openSheet, onReorder, onDone }: BulkBarProps) {
  const { run, busy } = useAction();
  const { selection, count } = chosen;
  const here = bank ? { bankId: bank.id, folderId: folderId ?? null } : null;

  const change = (
    code:
      | 'questionsFavorited'
      | 'questionsUnfavorited'
      | 'questionsPaused'
      | 'questionsResumed'
      | 'questionsDeleted',
    work: (tx: Transaction) => Promise<number>,
  ) =>
    run(async (database) => {
      offerUndo(await database.change((changed) => ({ code, count: changed }), work));
      onDone();
    });
  const star = (favorite: boolean) =>
    change(favorite ? 'questionsFavorited' : 'questionsUnfavorited', (tx) =>
      favoriteQuestions(tx, selection, favorite),
    );
  const pause = (paused: boolean) =>
    change(paused ? 'questionsPaused' : 'questionsResumed', (tx) => pauseQuestions(tx, selection, paused));
  const move = () =>
    openSheet((close) => (
      <PlaceChange
        title={`Move ${questions(count)}`}
        confirmLabel="Move here"
        initial={here}
        change={async (tx, place) => ({
          code: 'questionsMoved',
          count: await moveQuestions(tx, selection, place),
        })}
        onDone={onDone}
        onClose={close}
      />
    ));
  const copy = () =>
    openSheet((close) => (
      <PlaceChange
        title={`Copy ${questions(count)}`}
        confirmLabel="Copy here"
        initial={here}
        change={async (tx, place) => ({
          code: 'questionsCopied',
          count: (await copyQuestions(tx, selection, place)).length,
        })}
        onDone={onDone}
        onClose={close}
      />
    ));

  const textActions = useTextActions(chosen, name, openSheet);
  const others: MenuAction[] = [
    { label: 'Pause in practice', icon: 'pause', onPress: () => pause(true) },
    { label: 'Resume in practice', icon: 'play', onPress: () => pause(false) },
    { label: 'Copy to a bank or folder', icon: 'copy', onPress: copy },
    { label: 'Reorder', icon: 'sort', disabled: !bank, onPress: onReorder },
    { label: 'Remove from favorites', icon: 'star', onPress: () => star(false) },
    {
      label: 'Add to every stem',
      icon: 'image',
      onPress: () => openSheet((close) => <StemSheet chosen={chosen} onDone={onDone} onClose={close} />),
    },
    ...textActions,
  ];
  const showOthers = () =>
    openSheet((close) => (
      <Sheet title={questions(count)} onClose={close}>
        <RowGroup>
          {others.map(({ label, icon, disabled, onPress }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              disabled={disabled}
              chevron={false}
              onPress={() => {
                close();
                onPress();
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    ));

  const tool = (icon: IconName, label: string, onPress: () => void, color: 'accent' | 'wrong' = 'accent') => (
    <Tappable disabled={count === 0} onPress={() => onPress()} style={styles.tool}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="caption" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Tappable>
  );
  if (busy) return <Button busy variant="tinted" label={`Changing ${questions(count)}…`} onPress={onDone} />;
  return (
    <TextScale within="bar">
      <Row gap="none" role="toolbar" aria-label="Selected questions">
        {tool('tag', 'Tag', () =>
          openSheet((close) => <RetagSheet chosen={chosen} onDone={onDone} onClose={close} />),
        )}
        {tool('folderMove', 'Move', move)}
        {tool('star', 'Favorite', () => star(true))}
        {tool(
          'trash',
          'Delete',
          () => change('questionsDeleted', (tx) => deleteQuestions(tx, selection)),
          'wrong',
        )}
        {tool('more', 'More', showOthers)}
      </Row>
    </TextScale>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
