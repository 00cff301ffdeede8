import { test as base, expect } from '@playwright/test';
import { findProblem } from '@/content/catalog';
import { scrollToEnd, seedBrowser, tapOnce } from '../support/browser';
import { MemoryStorage } from '../support/memory-storage';
import { createResponses } from '../support/problems';
import {
  createActiveSession,
  createStorageEntries,
  createUserData,
  openRepository,
} from '../support/sample-data';
import { serveDirectory } from '../support/static-server';

export const COMPLETE_PACK = { productIds: ['shoatsu.complete'] };

/** Drives the app by what is on screen. Screens beneath the current one stay in the DOM, so locators filter them out. */
export class App {
  constructor(page) {
    this.page = page;
  }

  async open(path, data) {
    if (data) await seedBrowser(this.page, await createStorageEntries(createUserData(data)));
    await this.page.goto(path);
  }

  restrictToScreen(locator) {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  }

  getText(text) {
    return this.restrictToScreen(this.page.getByText(text));
  }

  getById(testId) {
    return this.restrictToScreen(this.page.getByTestId(testId));
  }

  /** A dialog's button comes last in the DOM. */
  getButton(name) {
    return this.page.getByRole('button', { name }).last();
  }

  pressButton(name) {
    return tapOnce(this.getButton(name));
  }

  pressControl(role, name) {
    return tapOnce(this.page.getByRole(role, { name, exact: true }).last());
  }

  pressById(testId, index = 0) {
    return tapOnce(this.getById(testId).nth(index));
  }

  /** Scrolls down until `locator` has been mounted. */
  async scrollToElement(locator) {
    await expect(async () => {
      await this.page.evaluate(scrollToEnd);
      expect(await locator.count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100] });
    return locator;
  }

  async getCurrentProblem() {
    const testId = await this.getById(/^problem:/).getAttribute('data-testid');
    return findProblem(testId.replace('problem:', ''));
  }

  /** Responds to the current problem, whose choices must be in stored order, and returns it. */
  async answerProblem(wrongCount = 0) {
    const problem = await this.getCurrentProblem();
    for (const index of createResponses(problem, wrongCount)) await this.pressById('choice', index);
    return problem;
  }

  /** Opens the quiz on a stored session of `problems`. */
  resumeSession(problems, mode = 'practice', settings = {}) {
    return this.open('/quiz', {
      ...COMPLETE_PACK,
      settings,
      activeSession: createActiveSession(problems, mode),
    });
  }

  async startPractice(subjectId, data) {
    await this.open(`/subject/${subjectId}`, data);
    await this.pressButton('演習する');
    await this.pressButton('開始');
  }

  async startPaper(paperId, data = COMPLETE_PACK) {
    await this.open(`/mock?format=paper&subjectId=${paperId.split('-')[0]}`, data);
    await this.pressById(paperId);
    await this.pressButton('開始');
  }

  async endSessionEarly() {
    await this.pressButton('終了');
    await this.pressButton('終了する');
  }

  async gradeExam() {
    await this.pressControl('checkbox', '解答一覧');
    await this.pressButton('採点する');
    await tapOnce(this.page.getByRole('dialog').getByRole('button', { name: '採点する' }));
  }

  async readStoredData() {
    const storage = new MemoryStorage(await this.page.evaluate(() => ({ ...localStorage })));
    return (await openRepository(storage).loadData()).data;
  }

  async readAttempts() {
    const { sessions, activeSession } = await this.readStoredData();
    return [...sessions, activeSession].flatMap((session) => session?.attempts ?? []);
  }
}

export const test = base.extend({
  serverUrl: [
    async ({ browserName: _browserName }, provide) => provide(await serveDirectory('dev/dist')),
    { scope: 'worker' },
  ],
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),
  /** Also fails the test on any console error or uncaught exception. */
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
    );
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
