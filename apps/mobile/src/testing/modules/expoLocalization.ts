// Replaces expo-localization with a device set to US English and a 12-hour clock.
export const useLocales = () => [{ languageCode: 'en', regionCode: 'US' }];
export const getCalendars = jest.fn(() => [{ uses24hourClock: false }]);
export const useCalendars = () => getCalendars();
