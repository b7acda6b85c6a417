// A button that offers the photo library and the camera, and hands over the stored image.
import type { MediaId } from '@aqb/domain';
import { ActivityIndicator, View } from 'react-native';

import { useImageAttachment } from '../../hooks/use-image-attachment';
import { ActionMenu } from '../kit/action-menu';
import { ICON_TARGET, IconButton } from '../kit/button';
import type { InkColor } from '../kit/text';

interface AddImageMenuProps {
  onAdd: (id: MediaId, size: { width: number; height: number }) => void;
  color?: InkColor;
  disabled?: boolean;
}

const LABEL = 'Add image';

export function AddImageMenu({ onAdd, color, disabled }: AddImageMenuProps) {
  const { attach, busy } = useImageAttachment(onAdd);
  if (disabled)
    return <IconButton icon="image" label={LABEL} color={color} disabled onPress={() => undefined} />;
  if (busy) {
    return (
      <View style={ICON_TARGET}>
        <ActivityIndicator aria-label="Adding image" />
      </View>
    );
  }
  return (
    <ActionMenu
      icon="image"
      label={LABEL}
      color={color}
      actions={[
        { label: 'Choose from library', icon: 'image', onPress: () => attach('library') },
        { label: 'Take a photo', icon: 'camera', onPress: () => attach('camera') },
      ]}
    />
  );
}
