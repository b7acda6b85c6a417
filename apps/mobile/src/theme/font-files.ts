// The bundled font files, imported by weight so that the other weights stay out of the app.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, JetBrainsMono_400Regular };
