import { MINUTE } from '@roomtide/core/time';
import { untilStill } from '../camera';

const STYLE = `body { margin: 0 }
main { display: flex; gap: 14px; width: max-content }
img { width: 390px; outline: 1px solid #94a3b866; outline-offset: -1px; border-radius: 24px }`;

/** Takes the screen after each step, and saves them side by side. */
async function strip(phone, theme, steps) {
  const { page } = phone;
  await page.emulateMedia({ colorScheme: theme });
  await phone.signIn();
  const images = [];
  for (const step of steps) {
    await step();
    await phone.untilLoaded();
    await untilStill(page);
    const picture = await page.screenshot();
    images.push(`<img src="data:image/png;base64,${picture.toString('base64')}">`);
  }
  const sheet = await page.context().newPage();
  await sheet.setContent(`<style>${STYLE}</style><main>${images.join('')}</main>`);
  const path = `docs/images/${theme}.png`;
  await sheet.locator('main').screenshot({ path, omitBackground: true });
  console.log(path);
}

export const readme = {
  scene: { at: '2027-01-13T15:10:00Z', historyDays: 45 },
  device: { viewport: { width: 390, height: 924 } },
  legs: {
    light: (phone) =>
      strip(phone, 'light', [
        () => phone.see('Living room'),
        () => phone.tap('Living room'),
        async () => {
          await phone.tap('Back');
          await phone.openTab(
            'Schedules',
            'Family',
            'Heating',
            'Decrease Comfort',
            'Decrease Comfort',
            'Done',
          );
          await phone.see('less energy');
          await phone.page
            .getByRole('radio', { name: /^Monday/ })
            .evaluate((day) => day.scrollIntoView({ block: 'end' }));
        },
        () => phone.tap('Back', 'Discard changes').then(() => phone.openTab('Insights')),
      ]),

    async dark(phone, { world, home: { house, owner, params } }) {
      await owner.ok('startMode', { params, body: { type: 'party', durationMinutes: 440 } });
      await house.setRoom('Kitchen', { window: 'wide' });
      await world.advance(10 * MINUTE);
      await strip(phone, 'dark', [
        () => phone.see('Window open'),
        () => phone.tap('Kitchen'),
        () =>
          phone
            .tap('Back')
            .then(() => phone.openTab('Insights', 'Statistics', 'Day', 'Previous day')),
        () => phone.openTab('Home', 'Holiday', 'Monday 18 January', 'Sunday 24 January'),
      ]);
    },
  },
};
