// A scrolling form with its preview beside it, where there is room for both.
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { space, themedStyles } from '../../theme';
import { GroupHeading } from '../kit/row-group';
import { ScrollBody } from '../kit/screen';

const ROOM_FOR_BOTH = 700;

interface BesidePreviewProps {
  preview: ReactNode;
  /** The form. When the preview is not beside it, its fields should show their own. */
  children: (previewIsBeside: boolean) => ReactNode;
}

export function BesidePreview({ preview, children }: BesidePreviewProps) {
  const styles = useStyles();
  const [beside, setBeside] = useState(false);
  return (
    <View
      style={styles.both}
      // A screen that is covered by another has no width.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBeside(layout.width >= ROOM_FOR_BOTH)}
    >
      <View style={styles.form}>
        <ScrollBody>{children(beside)}</ScrollBody>
      </View>
      {beside && (
        <ScrollView
          role="region"
          aria-label="Preview"
          tabIndex={0}
          style={styles.preview}
          contentContainerStyle={styles.previewContent}
        >
          <GroupHeading>Preview</GroupHeading>
          {preview}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  both: { flex: 1, flexDirection: 'row' },
  form: { flex: 1 },
  preview: { flexGrow: 0, width: '45%', borderLeftWidth: 0.5, borderColor: colors.hairline },
  previewContent: { gap: space.sm, padding: space.md, paddingTop: space.sm },
}));
