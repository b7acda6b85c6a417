// The formats of study apps, which hold whole questions.
import type { FormatReader } from '../reader';
import { ankiPackageReader } from './anki/package';
import { ankiTextReader } from './anki/text-export';

export const APP_READERS: FormatReader[] = [ankiPackageReader, ankiTextReader];
