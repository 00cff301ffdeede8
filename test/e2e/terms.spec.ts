import { getRowTitle, getTermBody } from '@/content/bank-text';
import { catalog, listTopicProblems } from '@/content/catalog';
import { speakRichText } from '@/typesetting/rich-text';
import { maxBy } from 'es-toolkit';
import { expect, test } from './app';

const terms = listTopicProblems('pw-turbine-types').filter(({ kind }) => kind === 'term');

test('a correct answer moves on, and can still be called unsure', async ({ app }) => {
  await app.resumeSession(terms);
  await app.answerProblem();
  await expect(app.getById('latest-term')).toContainText(getRowTitle(terms[0]));
  expect(await app.getCurrentProblem()).toBe(terms[1]);
  await app.pressControl('checkbox', '自信なし');
  await expect.poll(() => app.readAttempts()).toMatchObject([{ correct: true, unsure: true }]);
});

test('a wrong answer stays, with the meaning of the chosen word', async ({ app }) => {
  await app.resumeSession(terms.slice(1));
  await app.answerProblem(1);
  await expect(app.getById('explanation')).toContainText('選んだ用語の意味');
  expect(await app.getCurrentProblem()).toBe(terms[1]);
});

test('the longest term needs no scrolling', async ({ app }) => {
  const longest = maxBy(
    catalog.terms,
    (term) => speakRichText([getTermBody(term).stem, ...getTermBody(term).choices].flat()).length,
  );
  await app.resumeSession([terms[0], longest]);
  await app.answerProblem();
  await expect(app.getById('latest-term')).toBeVisible();
  await expect(app.getById('choice').last()).toBeInViewport({ ratio: 1 });
});
