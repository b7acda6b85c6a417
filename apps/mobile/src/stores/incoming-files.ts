// Files that were dropped on the app or opened with it, on their way to the Import screen.
import { create } from 'zustand';

import type { LocalFile } from '../device/local-files';

export const useIncomingFiles = create<{ files?: Promise<LocalFile[]> }>(() => ({}));
