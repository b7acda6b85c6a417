// What an empty list of questions says, which depends on why it is empty.
import { Button, Empty } from '../../../components/kit';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { openFolder, type Scope, setNarrowing } from '../../../stores/library';
import { hasFilters } from './narrowing';
import { useFilter } from './use-filter';

const EMPTY_SETS = {
  wrong: (
    <Empty
      icon="right"
      tone="right"
      title="No wrong questions"
      message="A question that you miss waits here until you get it right twice in a row."
    />
  ),
  favorites: (
    <Empty
      icon="star"
      tone="partial"
      title="No favorites"
      message="Tap the star on a question to keep it here."
    />
  ),
};

export function NoQuestions({ scope, onOpenAllBanks }: { scope: Scope; onOpenAllBanks?: () => void }) {
  const navigation = useAppNavigation();
  const { filter, narrowing } = useFilter(scope);
  const { workspaceId, bankId, folderId, search } = filter;

  if (search?.trim() || hasFilters(narrowing)) {
    const searchAllBanks = () => {
      setNarrowing({ workspaceId }, narrowing);
      onOpenAllBanks?.();
    };
    return (
      <Empty
        icon="search"
        tone="neutral"
        title="Nothing matches"
        message={'Search takes several words, "a phrase" in quotes, and -word to leave one out.'}
      >
        <Button variant="tinted" label="Clear search and filters" onPress={() => setNarrowing(scope, {})} />
        {bankId !== undefined && folderId !== undefined && (
          <Button
            variant="plain"
            label="Look in the whole bank"
            onPress={() => openFolder(bankId, undefined)}
          />
        )}
        {onOpenAllBanks && <Button variant="plain" label="Look in all banks" onPress={searchAllBanks} />}
      </Empty>
    );
  }
  if (scope.set) return EMPTY_SETS[scope.set];
  return (
    <Empty
      icon={folderId === undefined ? 'book' : 'folder'}
      title={folderId === undefined ? 'No questions yet' : 'This folder is empty'}
      message={
        bankId === undefined
          ? 'Open a bank to write some, or bring them in from a file.'
          : 'Write one, or bring them in from a file.'
      }
    >
      <Button
        variant="tinted"
        label="Import questions"
        onPress={() => navigation.navigate('Import', { bankId, folderId })}
      />
    </Empty>
  );
}
