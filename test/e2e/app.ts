import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { findQuestion } from '@/content/catalog';
import { Repository } from '@/store/persistence/repository';
import { seedBrowser } from '../support/browser';
import { MemoryStorage } from '../support/memory-storage';
import { createUserData, getWrongIndex } from '../support/sample-data';
import { serveDirectory } from '../support/static-server';

export const COMPLETE_PACK = { productIds: ['shoatsu.complete'] };

/** Drives the app by what is on screen. Screens beneath the current one stay in the DOM, so locators filter them out. */
export class App {
  constructor(page) {
    this.page = page;
  }

  async open(path, data) {
    if (data) await seedBrowser(this.page, createUserData(data));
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

  press(name) {
    return this.getButton(name).click();
  }

  select(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last().click();
  }

  async getCurrentQuestion() {
    const testId = await this.getById(/^question:/).getAttribute('data-testid');
    return findQuestion(testId.replace('question:', ''));
  }

  /** Answers the current question, whose choices must be in stored order, and returns it. */
  async answer(isCorrect) {
    const question = await this.getCurrentQuestion();
    await this.getById('choice')
      .nth(isCorrect ? question.correctIndex : getWrongIndex(question))
      .click();
    return question;
  }

  async startPractice(subjectId, data) {
    await this.open(`/subject/${subjectId}`, data);
    await this.press('演習する');
    await this.press('開始');
  }

  async readStoredData() {
    const storage = new MemoryStorage(await this.page.evaluate(() => ({ ...localStorage })));
    return (await new Repository({ storage, createUuid: randomUUID }).loadData()).data;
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
