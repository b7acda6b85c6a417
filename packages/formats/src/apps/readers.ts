// The formats of study apps, which hold whole questions.
import type { FormatReader } from '../reader';

export const APP_READERS: FormatReader[] = [];
