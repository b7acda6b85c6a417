// The formats that hold rows.
import type { FormatReader } from '../reader';

export const TABLE_READERS: FormatReader[] = [];
