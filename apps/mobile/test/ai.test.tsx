// AI grade and the tutor inside a run, on the code that only phones run.
import { serve } from './network';

import { contentOf } from '@aqb/domain';
import { addQuestions, createBank, ensureWorkspace } from '@aqb/storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setSession } from '../src/api/client';
import { useAccount } from '../src/stores/account';
import { getDatabase } from '../src/stores/database';
import { find, press, startApp, type } from './steps';

test('an answer is graded by the AI and talked through with the tutor, and the balance follows', async () => {
  const account = {
    userId: 'u1',
    email: 'learner@example.org',
    isPro: false,
    proRenewsAt: null,
    balance: 10,
  };
  const charging = (creditsCharged, reply) => () => ({
    ...reply,
    sample: false,
    creditsCharged,
    balance: (account.balance -= creditsCharged),
  });
  const requests = serve({
    'GET /account': () => account,
    'POST /ai/grade': charging(5, { score: 85, feedback: 'Name the kind of scattering.' }),
    'POST /ai/tutor': charging(2, { text: 'The eye is less sensitive to it.' }),
  });
  await startApp();
  await act(async () => {
    setSession({ server: 'https://study.example.org', token: 'the-token' }, jest.fn());
    useAccount.setState({ account: { ...account } });
    await getDatabase().write(async (tx) => {
      const bankId = await createBank(tx, await ensureWorkspace(tx), 'Optics');
      const question = contentOf('open', { stem: 'Why is the sky blue?', referenceAnswer: 'Scattering.' });
      await addQuestions(tx, { bankId, folderId: null }, [question]);
    });
  });
  await press('button', /^Optics/);
  await press('button', 'Practise');
  await press('button', /^Start/);

  await type('Your answer', 'Blue light scatters most.');
  await press('button', /^AI grade/);
  expect(await screen.findByText('Name the kind of scattering.')).toBeOnTheScreen();
  expect(JSON.parse(requests[0].body).answer).toEqual({ typedAnswer: 'Blue light scatters most.' });

  await press('button', 'Tutor');
  await find('heading', 'Tutor');
  await type('Message', 'Why not violet?');
  await press('button', 'Send');
  expect(await screen.findByText('The eye is less sensitive to it.')).toBeOnTheScreen();
  await waitFor(() => expect(useAccount.getState().account.balance).toBe(3));
});
