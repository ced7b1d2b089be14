import { screen } from '@testing-library/react-native';

import { Text } from '../components/Text';
import { getCalendars } from '../testing/modules/expoLocalization';
import { renderComponent } from '../testing/renderComponent';
import { i18n, LANGUAGES, pickLanguage } from './i18n';
import { createFormatters, useFormat } from './useFormat';

/** Returns the English and the Spanish text, with ordinary spaces for non-breaking ones. */
function formatInEachLanguage(format: (formatters: ReturnType<typeof createFormatters>) => string) {
  return LANGUAGES.map((language) =>
    format(createFormatters(i18n.getFixedT(language), language, false)).replace(/\s/g, ' '),
  );
}

describe('numbers', () => {
  it('groups thousands', () => {
    const texts = formatInEachLanguage(({ formatNumber }) => formatNumber(12_400));

    expect(texts).toEqual(['12,400', '12.400']);
  });

  it.each([
    [999, ['999', '999']],
    [1290, ['1.2K', '1,2 mil']],
    [999_999, ['999.9K', '999,9 mil']],
    [2_500_000, ['2.5M', '2,5 M']],
  ])('abbreviates %d as %j', (value, expectedTexts) => {
    const texts = formatInEachLanguage(({ formatCompactNumber }) => formatCompactNumber(value));

    expect(texts).toEqual(expectedTexts);
  });

  it('converts minor units to money', () => {
    const texts = formatInEachLanguage(({ formatMoney }) => formatMoney(18_410, 'USD'));

    expect(texts).toEqual(['$184.10', '184,10 US$']);
  });
});

describe('dates', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T12:00Z') }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['2027-01-15T18:00Z', ['Tomorrow, 6:00 PM', 'Mañana, 6:00 p. m.']],
    ['2027-01-13T23:59Z', ['Yesterday, 11:59 PM', 'Ayer, 11:59 p. m.']],
    ['2027-01-11T09:05Z', ['Monday, 9:05 AM', 'lunes, 9:05 a. m.']],
    ['2027-01-24T18:00Z', ['24 Jan, 6:00 PM', '24 ene, 6:00 p. m.']],
    ['2026-12-24T18:00Z', ['24 Dec 2026, 6:00 PM', '24 dic 2026, 6:00 p. m.']],
  ])('writes %s as %j', (instant, expectedTexts) => {
    const texts = formatInEachLanguage(({ formatDateTime }) => formatDateTime(instant));

    expect(texts).toEqual(expectedTexts);
  });

  it.each([
    ['2027-01-14T12:02Z', ['now', 'ahora']],
    ['2027-01-14T11:20Z', ['40m', '40 min']],
    ['2027-01-11T12:00Z', ['3d', '3 d']],
    ['2027-01-07T12:00Z', ['7 Jan', '7 ene']],
  ])('writes the age of %s as %j', (instant, expectedTexts) => {
    expect(formatInEachLanguage(({ formatAge }) => formatAge(instant))).toEqual(expectedTexts);
  });
});

describe('clock setting', () => {
  function EveningTime() {
    return <Text>{useFormat().formatTime('2027-01-14T18:05Z')}</Text>;
  }

  it.each([
    [true, '18:05'],
    [false, '6:05 PM'],
  ])('with uses24hourClock %s writes %s', async (uses24hourClock, expectedText) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);

    await renderComponent(<EveningTime />);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

it.each([
  [['ca', 'es', 'en'], 'es'],
  [['de', null], 'en'],
])('for the device languages %j picks %s', (languageCodes, expectedLanguage) => {
  expect(pickLanguage(languageCodes)).toBe(expectedLanguage);
});
