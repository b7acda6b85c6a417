// The check-model command, run as an operator runs it.
import { afterAll, expect, it } from 'vitest';

import { runCommand } from '../../testing';
import { failsWith, says, startModelServer, withoutVision } from '../../testing/model-server';

const endpoint = await startModelServer();
afterAll(() => endpoint.close());

it('prints what works, how many were right and the time', async () => {
  const lazy = withoutVision(
    says({ score: 10, feedback: 'Think of density.', questions: [], explanation: '' }),
  );
  endpoint.answerWith(failsWith(400), lazy);
  const MODEL_EXTRA_BODY = '{"enable_thinking": false}';
  const { output, failed } = await runCommand({ ...endpoint.settings, MODEL_EXTRA_BODY }, 'check-model');
  expect(
    output.match(/^\w+ +\w+ +\d of \d right(?= +[\d.]+ s$)/gm).map((line) => line.replace(/ +/g, ' ')),
  ).toEqual([
    'Grade works 2 of 3 right',
    'Detect works 0 of 3 right',
    'Generate works 0 of 2 right',
    'Edit works 1 of 3 right',
    'Tutor works 1 of 2 right',
    'Handwriting fails 0 of 2 right',
  ]);
  expect(output).toMatch(/wrong: a typo[^]*a model with vision[^]*response_format: json_object/);
  expect([failed, endpoint.requests[0].enable_thinking]).toEqual([false, false]);
});

it('stops at once, with the cause, when the endpoint refuses the key', async () => {
  endpoint.answerWith(failsWith(401));
  const { output, failed } = await runCommand(endpoint.settings, 'check-model');
  expect([failed, endpoint.requests.length]).toEqual([true, 1]);
  expect(output).toMatch(/HTTP 401.*MODEL_KEY/);
});
