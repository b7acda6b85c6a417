// Every tag with its counts and progress: practise, rename, colour, merge or delete it.
import { counted, foldForSearch } from '@aqb/domain';
import { listTagUsage, type TagUsage } from '@aqb/storage';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionMenu,
  Badge,
  Card,
  Column,
  Empty,
  IconButton,
  PagedList,
  Row,
  SearchField,
  Sheet,
} from '../../../components/kit';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';
import type { Scope } from '../../../stores/library';
import { space } from '../../../theme';
import { ProgressLine } from '../progress-line';
import { useSheet } from '../use-sheet';
import { tagActions } from './tag-actions';

interface TagManagerProps {
  /** With a bank, only its tags are listed, and the counts are its own. */
  scope: Scope;
  onClose: () => void;
}

export function TagManager({ scope, onClose }: TagManagerProps) {
  const navigation = useAppNavigation();
  const usage = useLiveQuery((db) => listTagUsage(db, scope), [scope]);
  const [search, setSearch] = useState('');
  const [sheet, openSheet] = useSheet();
  const inBank = scope.bankId !== undefined;
  const wanted = foldForSearch(search);
  const shown = usage.data?.filter(
    ({ name, questionCount }) => (!inBank || questionCount > 0) && foldForSearch(name).includes(wanted),
  );

  const renderTag = (tag: TagUsage) => (
    <Card
      accessory={
        <Row gap="none">
          <IconButton
            icon="play"
            label={`Practise ${tag.name}`}
            disabled={tag.questionCount === 0}
            onPress={() =>
              navigation.navigate('PracticeSetup', {
                source: { ...scope, tagIds: [tag.id] },
              })
            }
          />
          <ActionMenu
            label={`Options for tag ${tag.name}`}
            color="secondary"
            actions={tagActions(tag, scope, openSheet)}
          />
        </Row>
      }
    >
      <Badge label={tag.name} tone={tag.color} icon="tag" />
      <Column gap="none">
        <ProgressLine progress={tag} extra={tag.noteCount > 0 ? counted(tag.noteCount, 'note') : undefined} />
      </Column>
    </Card>
  );
  const empty = search ? (
    <Empty icon="search" tone="neutral" title="No tag has that name" message="Try fewer letters." />
  ) : (
    <Empty
      icon="tag"
      title="No tags yet"
      message="Type one into a question or note, or select questions and choose Tag."
    />
  );

  return (
    <Sheet
      fill
      title="Tags"
      subtitle={inBank ? 'Counts are for this bank' : 'Shared by questions and notes'}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField label="Search tags" value={search} onChangeText={setSearch} />
      </View>
      <PagedList
        source={{ ...usage, items: shown }}
        keyOf={({ id }) => id}
        renderItem={renderTag}
        empty={empty}
      />
      {sheet}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md, paddingVertical: space.xs } });
