// The bundled font files, which generate/typefaces.js writes whenever Metro starts.
import Inter_400Regular from '../../assets/generated/Inter_400Regular.ttf';
import Inter_400Regular_Italic from '../../assets/generated/Inter_400Regular_Italic.ttf';
import Inter_500Medium from '../../assets/generated/Inter_500Medium.ttf';
import Inter_600SemiBold from '../../assets/generated/Inter_600SemiBold.ttf';
import Inter_600SemiBold_Italic from '../../assets/generated/Inter_600SemiBold_Italic.ttf';
import JetBrainsMono_400Regular from '../../assets/generated/JetBrainsMono_400Regular.ttf';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, JetBrainsMono_400Regular };
export const ITALIC_FONT_FILES = { Inter_400Regular_Italic, Inter_600SemiBold_Italic };
