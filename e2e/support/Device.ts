import { expect } from '@playwright/test';

import { SERVER_PORT } from './environment';
import { Touch } from './Touch';

const SAFE_AREA_INSETS = { top: 47, bottom: 26 };

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** One simulated phone. */
export class Device {
  constructor(page, session) {
    this.page = page;
    this.session = session;
    this.touch = new Touch(page, session);
  }

  /** Starts the app on Home as a local user with `lists`, or on Onboarding if `showOnboarding` is true. */
  async launch({ lists = [], settings = {}, showOnboarding = false } = {}) {
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await this.page.goto(`/?serverPort=${SERVER_PORT}`);
    await this.page.evaluate(
      async (options) => {
        const { settingsStore } = await window.stepwell.getRuntime();
        settingsStore.getState().updateDeviceSettings({ hasCompletedOnboarding: !options.showOnboarding });
        await window.stepwell.addLists(options.lists);
        settingsStore.getState().updateSettings(options.settings);
      },
      { lists, settings, showOnboarding },
    );
  }

  async restart() {
    await this.page.evaluate(async () => (await window.stepwell.getRuntime()).writer.flush());
    await this.page.reload();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getCheckbox(title) {
    return this.page.getByRole('checkbox', { name: title, exact: true });
  }

  getTextbox(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns the task row or the list card whose label starts with `title`. */
  getRow(title) {
    return this.page.getByRole('button', { name: new RegExp(`^${escapeRegExp(title)}[,،、]`) });
  }

  /** Returns the titles of the rendered task rows, in order. */
  async getTaskTitles() {
    const rows = this.page.getByRole('button', { name: /, Level \d/ });
    const labels = await rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
    return labels.map((label) => label.split(/, (?:Open|Completed), /)[0]);
  }

  async tapButton(name) {
    await this.getButton(name).tap();
  }

  /** Opens the row of each of `titles` in turn, starting on the current screen. */
  async openLevel(...titles) {
    for (const title of titles) await this.getRow(title).tap();
  }

  async addList(title) {
    await this.tapButton('New list');
    await this.getTextbox('List name').fill(title);
    await this.tapButton('Create list');
    await expect(this.getRow(title)).toBeVisible();
  }

  async addTask(title) {
    await this.getTextbox('New task').fill(title);
    await this.tapButton('Add task');
  }
}
