// Every filter for a list of questions. The list follows at once, and the button says how many are left.
import { counted } from '@aqb/domain';
import { countQuestions, listTagsInUse } from '@aqb/storage';

import { Button, ButtonRow, Chip, FailedPart, SegmentedControl, Sheet } from '../../../components/kit';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { type Scope, setNarrowing } from '../../../stores/library';
import { ChipGroup, TagChoices } from '../tags/tag-choices';
import { cycleTag, filterChoices, hasFilters } from './narrowing';
import { useFilter } from './use-filter';

const TAG_MATCHES = [
  { value: 'any', label: 'Any of these tags' },
  { value: 'all', label: 'All of these tags' },
] as const;

export function FilterSheet({ scope, onClose }: { scope: Scope; onClose: () => void }) {
  const { filter, narrowing } = useFilter(scope);
  const { data: total } = useLiveQuery((db) => countQuestions(db, filter), [filter]);
  const { data: tags = [], error, reload } = useLiveQuery((db) => listTagsInUse(db, scope), [scope]);
  const { search, tagIds = [], excludedTagIds = [], tagMatch = 'any' } = narrowing;

  const choices = filterChoices(narrowing, scope.set);
  const chips = (heading: keyof typeof choices) =>
    choices[heading].map(({ label, on, switched }) => (
      <Chip key={label} label={label} selected={on} onPress={() => setNarrowing(scope, switched)} />
    ));
  const group = (heading: keyof typeof choices) => <ChipGroup label={heading}>{chips(heading)}</ChipGroup>;

  const footer = (
    <ButtonRow>
      <Button
        variant="tinted"
        label="Reset"
        disabled={!hasFilters(narrowing)}
        onPress={() => setNarrowing(scope, { search })}
      />
      <Button
        grow
        label={`Show ${total === undefined ? 'questions' : counted(total, 'question')}`}
        onPress={onClose}
      />
    </ButtonRow>
  );
  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      {group('Status')}
      {group('Type')}
      <FailedPart title="Tags could not be loaded" error={error} onRetry={reload} />
      <TagChoices
        label="Tags"
        hint="Tap for with, again for without"
        tags={tags}
        chosenIds={tagIds}
        excludedIds={excludedTagIds}
        onPress={({ id }) => setNarrowing(scope, cycleTag(narrowing, id))}
      >
        {chips('Tags')}
      </TagChoices>
      {tagIds.length > 1 && (
        <SegmentedControl
          label="Tag match"
          options={TAG_MATCHES}
          value={tagMatch}
          onChange={(match) => setNarrowing(scope, { ...narrowing, tagMatch: match })}
        />
      )}
      {group('Last result')}
      {group('Source')}
    </Sheet>
  );
}
