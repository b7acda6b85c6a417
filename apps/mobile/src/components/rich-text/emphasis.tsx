// Bold and italic runs. Each face is a family of its own, so a run has to know the runs around it.
import { useFonts } from 'expo-font';
import { createContext, useContext, type ReactNode } from 'react';
import { Platform, Text, type TextStyle } from 'react-native';

import { fonts, ITALIC_FONT_FILES } from '../../theme';

const InBold = createContext(false);
const InItalic = createContext(false);

// A browser needs the weight too, for scripts that Inter lacks, but must not thicken Inter any further.
const BOLD = {
  fontFamily: fonts.semibold,
  ...(Platform.OS === 'web' && { fontWeight: '600', fontSynthesisWeight: 'none' }),
} as TextStyle;

export function Bold({ children }: { children: ReactNode }) {
  const inItalic = useContext(InItalic);
  return (
    <InBold value>
      <Text style={BOLD}>{inItalic ? <Italic>{children}</Italic> : children}</Text>
    </InBold>
  );
}

/** iOS cannot slant an upright face, so the italic ones are loaded when first needed. */
export function Italic({ children }: { children: ReactNode }) {
  const bold = useContext(InBold);
  const [loaded] = useFonts(ITALIC_FONT_FILES);
  const fontFamily = bold ? 'Inter_600SemiBold_Italic' : 'Inter_400Regular_Italic';
  return (
    <InItalic value>
      <Text style={loaded ? { fontFamily } : { fontStyle: 'italic' }}>{children}</Text>
    </InItalic>
  );
}
