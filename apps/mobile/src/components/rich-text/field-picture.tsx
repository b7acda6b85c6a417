// A picture within a field that is being written, with what can be done to it.
import type { FieldPicture as Picture } from '@aqb/domain';
import { z } from 'zod';

import { askForName } from '../../stores/dialogs';
import { radius, space, themedStyles } from '../../theme';
import { StoredImage } from '../images/picture';
import { ActionMenu } from '../kit/action-menu';
import { Column, Row } from '../kit/layout';

const descriptionSchema = z
  .string()
  .trim()
  .max(200, 'Use at most 200 characters.')
  .regex(/^[^[\]]*$/, 'Leave out square brackets.');

interface FieldPictureProps {
  picture: Picture;
  /** Counts from 1 within its field. */
  number: number;
  /** Null removes it. */
  onChange: (picture: Picture | null) => void;
  onShowAsText: () => void;
}

export function FieldPicture({ picture, number, onChange, onShowAsText }: FieldPictureProps) {
  const styles = useStyles();
  async function describe() {
    const description = await askForName({
      title: 'Describe the picture',
      message: 'A screen reader says this, and search finds it.',
      label: 'Description',
      confirmLabel: 'Done',
      initial: picture.description,
      schema: descriptionSchema,
    });
    if (description !== null) onChange({ ...picture, description });
  }
  return (
    <Row gap="none" align="flex-start" style={styles.frame}>
      <Column grow style={styles.picture}>
        <StoredImage id={picture.id} label={picture.description || undefined} maxHeight={220} />
      </Column>
      <ActionMenu
        label={`Options for picture ${number}`}
        color="secondary"
        actions={[
          { label: 'Describe', icon: 'text', onPress: describe },
          { label: 'Show as text, to move it', icon: 'code', onPress: onShowAsText },
          { label: 'Remove', icon: 'trash', destructive: true, onPress: () => onChange(null) },
        ]}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: radius.card, backgroundColor: colors.card },
  picture: { padding: space.sm, paddingRight: 0 },
}));
