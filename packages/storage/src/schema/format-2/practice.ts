// Mock exams and quicker practice.
import type { Migration } from '../migration';

export const PRACTICE_CHANGES: Migration = [];
