import { expect } from '@playwright/test';
import { OWNER } from '@roomtide/dev/demo/people';
import { HOUSE_TIMEZONE } from '@roomtide/dev/house/index';
import { PHONE, openApp } from '../e2e/support/browser';
import { audit } from './audit';
import { fileName, untilStill, wear } from './camera';

const PATIENCE_MS = 30_000;

/** The app in a browser, as a tour drives it. */
export class Phone {
  expectedErrors = [];

  constructor(page, tour) {
    this.page = page;
    this.tour = tour;
    page.setDefaultTimeout(PATIENCE_MS);
    page.on('pageerror', (error) => tour.report(error.stack));
    page.on('console', (message) => {
      const expected = this.expectedErrors.some((pattern) => pattern.test(message.text()));
      if (message.type() === 'error' && !expected) tour.report(message.text());
    });
  }

  static async create(browser, tour) {
    const context = await browser.newContext({
      ...PHONE,
      timezoneId: HOUSE_TIMEZONE,
      reducedMotion: 'reduce',
      ...tour.device,
    });
    return new Phone(await context.newPage(), tour);
  }

  signIn(email = OWNER.email) {
    return openApp(this.page, this.tour.world, email);
  }

  /** Presses, in turn, the topmost control whose name starts with each text. */
  async tap(...labels) {
    for (const label of labels) {
      const name = new RegExp(`^${label.replace(/[.?+()]/g, '\\$&')}`);
      const [first, ...others] = ['button', 'radio', 'checkbox', 'switch'].map((role) =>
        this.page.getByRole(role, { name }),
      );
      await others
        .reduce((any, one) => any.or(one), first)
        .last()
        .click();
      await untilStill(this.page);
    }
  }

  async openTab(name, ...labels) {
    await this.page.getByRole('tab', { name }).click();
    await this.tap(...labels);
  }

  type(label, text) {
    return this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  see(text) {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** The browser logs every refused request as an error. */
  expectRefusals() {
    this.expectedErrors.push(/status of [45]\d\d/);
  }

  /** From now on the server seems to fail at the paths that match. */
  breakRequests(pattern) {
    this.expectRefusals();
    return this.page.route(pattern, (route) => route.fulfill({ status: 500 }));
  }

  async goOffline() {
    await this.untilLoaded();
    this.expectedErrors.push(/net::ERR_/);
    await this.page.context().setOffline(true);
    await this.see('Last updated');
  }

  async untilLoaded() {
    await untilStill(this.page);
    await expect(this.page.getByRole('progressbar')).toHaveCount(0, { timeout: PATIENCE_MS });
  }

  /** Pictures and audits what is on show, in every look. */
  async shot(name, { loading = false } = {}) {
    const { page, tour } = this;
    if (!loading) await this.untilLoaded();
    for (const look of tour.looks) {
      await wear(page, look);
      await page.screenshot({ path: `${tour.folder}/${fileName(name, look)}` });
      const findings = look.audited ? await audit(page) : [];
      for (const finding of findings) tour.report(`${fileName(name, look)}: ${finding}`);
    }
    tour.shots.push(name);
  }

  /** Opens a sheet, pictures it and closes it. */
  async sheet(label, name) {
    await this.tap(label);
    await this.shot(name);
    await this.tap('Close');
    await expect(this.page.getByRole('dialog')).toHaveCount(0, { timeout: PATIENCE_MS });
  }

  /** Opens a screen, pictures it and goes back. */
  async screen(label, name) {
    await this.tap(label);
    await this.shot(name);
    await this.tap('Back');
  }
}
