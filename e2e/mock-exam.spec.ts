// A mock exam, from its preset through a kill to its result.
import type { Page } from '@playwright/test';

import {
  button,
  chooseFromMenu,
  expect,
  expectAccessible,
  heading,
  importBank,
  openTab,
  radio,
  shown,
  test,
} from './support';

const PHYSICS = `question,a,b,c,answer,explanation,folder
Which lens brings light to a focus?,Convex,Concave,All of these,A,It is thicker in the middle.,Year 1/Optics
A mirror turns light by ___.,,,,reflection,,Year 1/Optics
What does a louder sound have more of?,Amplitude,Frequency,Speed,A,,Year 1/Waves
Why does sound need a medium?,,,,It is a vibration of particles.,,Year 1/Waves`;

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const at = (time: string) => new Date(`2027-03-01T${time}`);

test('a mock exam survives a kill, is handed in, graded and sat again against the clock @mock-exam @phone-only', async ({
  launchProfile,
}) => {
  let page = await launchProfile();
  await page.clock.setSystemTime(at('12:00'));
  await importBank(page, 'Physics', PHYSICS);
  await button(page, 'Practise').click();
  await button(page, 'Mock exams').click();
  await button(page, 'Set up a mock exam').click();
  await expect(shown(page, 'Only 4 of the 40 questions')).toBeVisible();
  await button(page, /^Draw/).click();
  await radio(page, 'So many from each folder').click();
  await field(page, 'Questions from Year 1').fill('4');
  await field(page, 'Points: Open-ended').fill('3');
  await field(page, 'Pass mark in percent').fill('600');
  await field(page, 'Name').fill('Paper 1');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a number from 0 to 100.')).toBeVisible();
  await expectAccessible(page, 'exam-preset');
  await field(page, 'Pass mark in percent').fill('60');
  await button(page, 'Save').click();
  await expectAccessible(page, 'mock-exams');

  await button(page, 'Start Paper 1').click();
  await radio(page, 'B. Concave').click();
  await page.getByRole('switch', { name: 'Flag' }).click();
  await expectAccessible(page, 'exam-question');
  await button(page, 'Next').click();
  await field(page, 'Your answer').fill('Reflection');
  await button(page, 'Next').click();
  await expect(heading(page, '3 of 4')).toBeVisible();

  await page.context().close();
  page = await launchProfile();
  await page.clock.setSystemTime(at('12:40'));
  await page.goto('/');
  await page.getByRole('button', { name: /^Resume Paper 1/ }).click();
  await expect(page.getByRole('timer')).toHaveText(/^(19|20):\d\d$/);
  await page.clock.setSystemTime(at('11:40'));
  await heading(page, '3 of 4').click();
  await button(page, 'Question 1, answered, flagged').click();
  await expect(radio(page, 'B. Concave')).toBeChecked();
  await radio(page, 'A. Convex').click();
  await expect(shown(page, /Correct answer|thicker in the middle/)).toHaveCount(0);
  await heading(page, '1 of 4').click();
  await button(page, 'Question 4, not answered').click();
  await field(page, 'Your answer').fill('Particles pass it on.');
  await expect(page.getByRole('timer')).toHaveText(/^(19|20):\d\d$/);
  await button(page, 'Hand in').click();
  await expect(shown(page, '1 question has no answer. 1 is flagged.')).toBeVisible();
  await expectAccessible(page, 'exam-overview');
  await button(page, 'Hand in now').click();

  await expect(shown(page, 'To be graded')).toBeVisible();
  await button(page, 'Grade').click();
  await expect(shown(page, 'It is a vibration of particles.')).toBeVisible();
  await radio(page, 'Right').click();
  await button(page, 'Back').click();
  await expect(shown(page, /^Passed$/)).toBeVisible();
  await expect(shown(page, '5 of 6 points')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Waves' })).toHaveAttribute('aria-valuenow', '75');
  await expectAccessible(page, 'exam-result');

  // Again, clean, and this time the clock runs out with a sheet open.
  await page.goto('/mock-exams');
  await button(page, 'Start Paper 1').click();
  await expect(radio(page, 'A. Convex')).not.toBeChecked();
  await radio(page, 'A. Convex').click();
  await chooseFromMenu(page, 'Exam actions', 'Hand in');
  await expect(shown(page, '3 questions have no answer.')).toBeVisible();
  await page.clock.setSystemTime(at('14:00'));
  await expect(shown(page, /^Failed$/)).toBeVisible({ timeout: 10_000 });
  await expect(shown(page, 'Time ran out')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto('/');
  await openTab(page, 'Review');
  await expect(page.getByRole('button', { name: /louder sound/ })).toBeVisible();
  await radio(page, 'History').click();
  await page.getByRole('checkbox', { name: 'Runs' }).click();
  await expect(page.getByRole('button', { name: /^Paper 1.*Failed/ })).toContainText('1 of 6 points');
  await expectAccessible(page, 'history-runs');
  await page.getByRole('button', { name: /^Paper 1.*Passed/ }).click();
  await expect(heading(page, 'Result')).toBeVisible();
});
