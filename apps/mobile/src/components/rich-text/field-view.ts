// What the two views of a field have in common.
import { isSafeLink, type MaskedText } from '@aqb/domain';
import { Linking } from 'react-native';

import { showError } from '../../stores/toasts';

export interface FieldViewProps {
  markdown: string;
  field: MaskedText;
  textStyle: { fontFamily: string; fontSize: number; lineHeight: number };
  passive: boolean;
}

export function openLink(href: string): void {
  if (isSafeLink(href)) Linking.openURL(href).catch(showError);
}
