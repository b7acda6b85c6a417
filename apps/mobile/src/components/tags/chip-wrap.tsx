// Chips that flow over as many lines as they need.
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../../theme';

export function ChipWrap(props: Omit<ViewProps, 'style'>) {
  return <View {...props} style={styles.wrap} />;
}

// A chip's touch target already parts the lines.
const styles = StyleSheet.create({ wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
