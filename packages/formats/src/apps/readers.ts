// The formats of study apps, which hold whole questions.
import type { FormatReader } from '../reader';
import { ankiPackageReader } from './anki/package';
import { ankiTextReader } from './anki/text-export';
import { giftReader } from './moodle/gift';
import { moodleXmlReader } from './moodle/xml';
import { ownMarkdownReader } from './own-markdown';
import { qtiReader } from './qti/package';
import { shareReader } from './share';

export const APP_READERS: FormatReader[] = [
  shareReader,
  ankiPackageReader,
  qtiReader,
  moodleXmlReader,
  ownMarkdownReader,
  ankiTextReader,
  giftReader,
];
