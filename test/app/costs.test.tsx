import { screen } from '@testing-library/react-native';
import { parseLarge } from '../../app/src/screens/costs/typed-amounts';
import { aHome, id } from './support/fixtures';
import { someCosts } from './support/insights-fixtures';
import { renderApp } from './support/render-app';
import { press, type } from './support/user';

async function openCosts(answers = {}) {
  const app = await renderApp({ answers: { getCosts: someCosts(), ...answers } });
  await app.navigate('Tabs', { screen: 'Insights', params: { panel: 'costs' } });
  return app;
}

it.each([
  ['12345,678', undefined, 12345.678],
  ['12.345,6 m³', undefined, 12345.6],
  ['12,345.678', undefined, 12345.678],
  ["012'345", undefined, 12345],
  ['1.234.567', undefined, 1234567],
  ['12,345', 12300, 12345],
  ['12,345', 9, 12.345],
  ['0,125', undefined, 0.125],
  ['12,34,5', undefined, NaN],
  ['', undefined, NaN],
])('reads %j near %s as %s', (text, near, value) => {
  expect(parseLarge(text, near)).toBe(value);
});

it('shows a member the costs, and asks before saving a reading that looks mistyped', async () => {
  const { api } = await openCosts({ listHomes: [aHome({ role: 'member' })] });
  await screen.findByText('Likely €210 for the month, give or take €48');
  screen.getByText('8% less, allowing for the weather');
  expect(screen.queryByText(/Room sizes|Yearly figure/)).toBeNull();

  api.refuse('addMeterReading', 409, { code: 'reading_unlikely', message: 'Check the digits' });
  await press('Read the meter');
  await type('The number on the meter', '13.245,6');
  await press('Save reading');
  await screen.findByText('Check the digits');
  api.answer('addMeterReading', { id: id(601) });
  await press('Save it as typed');
  await screen.findByText('Reading saved');
  const sent = { season: 'heating', meter: 'gas', value: 13245.6, newMeter: false };
  expect(api.calls('addMeterReading').map(({ body }) => body)).toEqual([
    { ...sent, confirmed: false },
    { ...sent, confirmed: true },
  ]);
});

it('takes the yearly figure as a bill prints it', async () => {
  const { api } = await openCosts({
    getCosts: someCosts({ rate: null, month: null, readings: [] }),
    setEnergyUse: { ok: true },
  });
  await press(/Yearly figure/);
  await type('Heating energy in a year', '12.500 kWh');
  await type('Price of one kWh', '12.5');
  await press('Save');
  await screen.findByText(/^That looks like cents or pence/);
  await type('Price of one kWh', '0,125');
  await press('Save');
  await screen.findByText('Yearly figure saved');
  expect(api.calls('setEnergyUse').map(({ body }) => body.energyUse)).toEqual([
    { yearlyKwh: 12_500, pricePerKwh: 0.125, currency: 'EUR' },
  ]);
});
