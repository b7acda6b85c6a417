// Narrows the timeline by words, tags and linked question.
import { toggled } from '@aqb/domain';
import { listNotedQuestions, listTagsOfNotes, type NotedQuestion } from '@aqb/storage';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, Empty, SearchField } from '../../components/kit';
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

interface NoteFilterBarProps {
  filters: NoteFilters;
  onChange: (filters: NoteFilters) => void;
}

export function NoteFilterBar({ filters, onChange }: NoteFilterBarProps) {
  const { search, tagIds, question } = filters;
  const workspaceId = useWorkspace().id;
  const tags = useLiveQuery((db) => listTagsOfNotes(db, workspaceId), [workspaceId]).data;
  const [choosing, setChoosing] = useState(false);
  const change = (part: Partial<NoteFilters>) => onChange({ ...filters, ...part });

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
            onPress={() => setChoosing(true)}
          />
        )}
        <TagChips
          tags={tags}
          chosenIds={tagIds}
          onPress={({ id }) => change({ tagIds: toggled(tagIds, id) })}
        />
      </ChipRow>
      {choosing && (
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
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md, paddingVertical: space.xs } });
