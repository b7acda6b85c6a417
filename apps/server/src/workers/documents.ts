// Reads a learner's file, away from the server's own process.
import { serveTask } from '../isolation';
import { DOCUMENT_TASKS, type DocumentTasks } from '../providers/documents/tasks';

serveTask(({ task, input }: { task: keyof DocumentTasks; input: never }) => DOCUMENT_TASKS[task](input));
