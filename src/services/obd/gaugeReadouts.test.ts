import { buildGaugeReadouts } from './gaugeReadouts';

const VALUES = { speedKph: 100, coolantCelsius: 90, manifoldKpa: 180, barometricKpa: 101 };

it('shows metric units', () => {
  expect(buildGaugeReadouts(VALUES, 'metric')).toMatchObject({
    speed: { text: '100', unit: 'km/h' },
    coolant: { text: '90', unit: '°C' },
    boost: { text: '0.79', unit: 'bar' },
  });
});

it('shows imperial units', () => {
  expect(buildGaugeReadouts(VALUES, 'imperial')).toMatchObject({
    speed: { text: '62', unit: 'mph' },
    coolant: { text: '194', unit: '°F' },
    boost: { text: '11.5', unit: 'psi' },
  });
});

it('shows no boost without the barometric pressure', () => {
  expect(buildGaugeReadouts({ manifoldKpa: 180 }, 'metric').boost.text).toBeNull();
});

it('marks boost as a lower bound when the manifold pressure is saturated', () => {
  expect(buildGaugeReadouts({ ...VALUES, manifoldKpa: 255 }, 'imperial').boost.text).toBe('22.3+');
});

it('shows -0.4 °F as 0, without a sign', () => {
  expect(buildGaugeReadouts({ coolantCelsius: -18 }, 'imperial').coolant.text).toBe('0');
});

it('stops the dial at its end, and still shows the true value', () => {
  expect(buildGaugeReadouts({ rpm: 9000 }, 'metric').rpm).toMatchObject({
    text: '9000',
    fraction: 1,
  });
});

it.each([
  [114, undefined],
  [115, 'Hot'],
])('gives coolant at %d °C the warning %s', (coolantCelsius, expected) => {
  expect(buildGaugeReadouts({ coolantCelsius }, 'metric').coolant.warning).toBe(expected);
});

it.each([
  [11.7, 'Low'],
  [12.4, undefined],
  [15.3, 'High'],
])('gives a battery at %d V the warning %s', (batteryVolts, expected) => {
  expect(buildGaugeReadouts({ batteryVolts }, 'metric').battery.warning).toBe(expected);
});
