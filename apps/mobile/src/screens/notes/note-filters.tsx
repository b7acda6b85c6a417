// Narrows the timeline by words, tags and linked question.
import { tagKey, toggled } from '@aqb/domain';
import { listNotedQuestions, listTagsOfNotes, type NotedQuestion, type Tag } from '@aqb/storage';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CheckMark, Chip, ChipRow, Empty, Row, SearchField, Text } from '../../components/kit';
import { SearchSheet } from '../../components/notes/search-sheet';
import { TagChips } from '../../components/tags/tag-chips';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useWorkspace } from '../../stores/workspaces';
import { space } from '../../theme';
import { QuestionChooser } from './question-chooser';

export interface NoteFilters {
  search: string;
  tagIds: number[];
  question?: NotedQuestion;
}

export const NO_FILTERS: NoteFilters = { search: '', tagIds: [] };

/** The row is drawn again at each key of a search. The other tags are in a sheet. */
const MOST_CHIPS = 15;

interface NoteFilterBarProps {
  filters: NoteFilters;
  onChange: (filters: NoteFilters) => void;
}

export function NoteFilterBar({ filters, onChange }: NoteFilterBarProps) {
  const { search, tagIds, question } = filters;
  const workspaceId = useWorkspace().id;
  const tags = useLiveQuery((db) => listTagsOfNotes(db, workspaceId), [workspaceId]).data ?? [];
  const [choosing, setChoosing] = useState<'question' | 'tags'>();
  const change = (part: Partial<NoteFilters>) => onChange({ ...filters, ...part });
  const toggleTag = ({ id }: Tag) => change({ tagIds: toggled(tagIds, id) });
  const chips = [
    ...tags.slice(MOST_CHIPS).filter(({ id }) => tagIds.includes(id)),
    ...tags.slice(0, MOST_CHIPS),
  ];

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search notes" value={search} onChangeText={(text) => change({ search: text })} />
      </View>
      <ChipRow>
        {question ? (
          <Chip
            icon="link"
            color="blue"
            trailingIcon="close"
            label={question.summary}
            spokenLabel={`Stop filtering by question: ${question.summary}`}
            onPress={() => change({ question: undefined })}
          />
        ) : (
          <Chip
            icon="link"
            trailingIcon="chevronDown"
            label="Question"
            spokenLabel="Filter by question"
            onPress={() => setChoosing('question')}
          />
        )}
        <TagChips tags={chips} chosenIds={tagIds} onPress={toggleTag} />
        {tags.length > MOST_CHIPS && (
          <Chip icon="tag" label="All tags" count={tags.length} onPress={() => setChoosing('tags')} />
        )}
      </ChipRow>
      {choosing === 'tags' && (
        <SearchSheet<Tag>
          title="Filter by tag"
          searchLabel="Search tags"
          query={async (_db, words, { after, limit }) => {
            const found = tags.filter(({ name }) => tagKey(name).includes(tagKey(words)));
            const start = found.findIndex(({ id }) => id === after?.id) + 1;
            return found.slice(start, start + limit);
          }}
          renderItem={(tag) => (
            <Card checked={tagIds.includes(tag.id)} onPress={() => toggleTag(tag)}>
              <Row>
                <CheckMark checked={tagIds.includes(tag.id)} />
                <Text>{tag.name}</Text>
              </Row>
            </Card>
          )}
          empty={<Empty icon="tag" title="No tags" message="Choose “Tags” in a note to add some." />}
          onClose={() => setChoosing(undefined)}
        />
      )}
      {choosing === 'question' && (
        <QuestionChooser<NotedQuestion>
          title="Filter by question"
          query={(db, words, page) => listNotedQuestions(db, { workspaceId, search: words }, page)}
          summaryOf={({ summary }) => summary}
          empty={
            <Empty
              icon="link"
              title="No linked questions"
              message="Choose “New note” while you practise a question."
            />
          }
          onChoose={(chosen) => change({ question: chosen })}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md, paddingVertical: space.xs } });
