// Runs an operator's command: through the running server if there is one, else on the database itself.
import { apiErrorSchema, parseOrRefuse, Refusal } from '@aqb/domain';

import { readSettings, type Settings } from '../config';
import { connect } from '../db/connect';
import { OPERATOR_PATH, readPass } from '../operator-pass';
import { operatorTaskSchema, runOperatorTask, type OperatorTask } from '../services/operator';

async function run(settings: Settings, task: OperatorTask): Promise<string> {
  const pass = settings.DATABASE_URL ? undefined : await readPass(settings.DATA_DIR);
  if (!pass) {
    const { db, close } = await connect(settings);
    return runOperatorTask(db, task).finally(close);
  }
  const response = await fetch(pass.url + OPERATOR_PATH, {
    method: 'POST',
    headers: { authorization: `Bearer ${pass.token}`, 'content-type': 'application/json' },
    body: JSON.stringify(task),
  });
  if (!response.ok) throw new Refusal(apiErrorSchema.parse(await response.json()).message);
  return response.text();
}

export async function operate(name: OperatorTask['name'], [email = '', credits]: string[]): Promise<void> {
  const task = parseOrRefuse(operatorTaskSchema, { name, email, credits });
  console.log(await run(readSettings(process.env), task));
}
