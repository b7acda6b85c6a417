// A linked question as the note keeps it, with the way to the question itself while there is one.
import { unlinkNote, type NoteLink } from '@aqb/storage';
import { memo, useState } from 'react';

import { Column, Icon, IconButton, Row, Tappable, Text } from '../../components/kit';
import { QuestionText } from '../../components/attempts';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { runAction, runChange } from '../../workflows/actions';
import { switchWorkspace } from '../../stores/workspaces';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';

interface LinkedQuestionProps {
  link: NoteLink;
  readOnly: boolean;
}

export const LinkedQuestion = memo(function LinkedQuestion({ link, readOnly }: LinkedQuestionProps) {
  const { id, questionId, place, snapshot } = link;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [folded, setFolded] = useState(false);

  const open = ({ workspaceId, bankId }: NonNullable<NoteLink['place']>) =>
    runAction(async (database) => {
      await switchWorkspace(database, workspaceId);
      navigation.push('QuestionEditor', { bankId, questionId });
    });
  const source = (
    <>
      <Icon name="link" size={16} color={place ? 'accent' : 'secondary'} />
      <Text
        variant="label"
        color={place ? 'accent' : 'secondary'}
        numberOfLines={1}
        style={styles.sourceName}
      >
        {place ? `Open in ${place.bankName}` : 'Question deleted'}
      </Text>
    </>
  );

  return (
    <Column gap="none" role="group" aria-label="Linked question" style={styles.card}>
      <Row gap="none">
        {place ? (
          <Tappable onPress={() => open(place)} style={styles.source}>
            {source}
          </Tappable>
        ) : (
          <Row style={styles.source}>{source}</Row>
        )}
        <IconButton
          icon={folded ? 'chevronDown' : 'chevronUp'}
          label={folded ? 'Show question' : 'Hide question'}
          color="secondary"
          onPress={() => setFolded(!folded)}
        />
        {!readOnly && (
          <IconButton
            icon="unlink"
            label="Unlink question"
            color="secondary"
            onPress={() => runChange({ code: 'questionUnlinked' }, (tx) => unlinkNote(tx, id))}
          />
        )}
      </Row>
      {!folded && (
        <Column style={styles.snapshot}>
          {snapshot ? (
            <QuestionText stem={snapshot.stem} options={snapshot.options} />
          ) : (
            <Text color="secondary">The copy of this question cannot be read.</Text>
          )}
        </Column>
      )}
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card },
  source: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
  },
  sourceName: { flexShrink: 1 },
  snapshot: { padding: space.md, paddingTop: 0 },
}));
