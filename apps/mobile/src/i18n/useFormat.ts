import 'dayjs/locale/es';

import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import type { TFunction } from 'i18next';
import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

type Instant = string | number | Date;

const NOON_HOUR = 12;
const DAYS_PER_WEEK = 7;
const MINOR_UNITS_PER_MAJOR = 100;

/** The device's clock setting. A context avoids one native subscription per formatted value. */
export const Uses24HourClockContext = createContext(false);

export function createFormatters(
  t: TFunction,
  language: string,
  uses24HourClock = getCalendars()[0].uses24hourClock === true,
) {
  const localize = (instant: Instant) => dayjs(instant).locale(language);

  /** "1,240" */
  const formatNumber = (value: number) => t('common.number.plain', { value });

  /** "1.2K". Hermes on iOS has no compact notation. */
  function formatCompactNumber(value: number) {
    if (value < 1000) return formatNumber(value);
    if (value < 1_000_000)
      return t('common.number.thousands', { value: Math.floor(value / 100) / 10 });
    return t('common.number.millions', { value: Math.floor(value / 100_000) / 10 });
  }

  /** "+15" or "−30" */
  const formatSignedNumber = (value: number) =>
    (value < 0 ? '−' : '+') + formatNumber(Math.abs(value));

  /** "$184.10" */
  const formatMoney = (amountMinor: number, currency: string) =>
    t('common.number.money', { value: amountMinor / MINOR_UNITS_PER_MAJOR, currency });

  /** "6:00 PM" or "18:00" */
  function formatTime(instant: Instant) {
    const date = dayjs(instant);
    if (uses24HourClock) return date.format('HH:mm');
    return t(date.hour() < NOON_HOUR ? 'common.time.am' : 'common.time.pm', {
      time: date.format('h:mm'),
    });
  }

  /** "24 Jan", with the year if it is not the current one. */
  function formatDate(instant: Instant) {
    const date = localize(instant);
    return date.format(date.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
  }

  /** "Today", "Yesterday", "Tomorrow", a weekday in the past week, or the date. */
  function formatDay(instant: Instant) {
    const dayOffset = dayjs(instant).startOf('day').diff(dayjs().startOf('day'), 'day');
    if (dayOffset === 0) return t('common.time.today');
    if (dayOffset === -1) return t('common.time.yesterday');
    if (dayOffset === 1) return t('common.time.tomorrow');
    const isInPastWeek = dayOffset < 0 && dayOffset > -DAYS_PER_WEEK;
    return isInPastWeek ? localize(instant).format('dddd') : formatDate(instant);
  }

  /** "Tomorrow, 6:00 PM" */
  const formatDateTime = (instant: Instant) => `${formatDay(instant)}, ${formatTime(instant)}`;

  /** "now", "40m", "2h", "3d", or the date. */
  function formatAge(instant: Instant) {
    const now = dayjs();
    if (now.diff(instant, 'day') >= DAYS_PER_WEEK) return formatDate(instant);
    for (const unit of ['day', 'hour', 'minute'] as const) {
      const value = now.diff(instant, unit);
      if (value >= 1) return t(`common.time.age.${unit}`, { value });
    }
    return t('common.time.now');
  }

  /** "Dec" or "December 2026", for a month written as YYYY-MM. */
  const formatMonth = (month: string, length: 'short' | 'long') =>
    localize(month).format(length === 'short' ? 'MMM' : 'MMMM YYYY');

  return {
    formatNumber,
    formatCompactNumber,
    formatSignedNumber,
    formatMoney,
    formatTime,
    formatDate,
    formatDay,
    formatDateTime,
    formatAge,
    formatMonth,
  };
}

/** Returns number and date formatters for the current language and the device's time zone and clock. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const uses24HourClock = use(Uses24HourClockContext);
  return useMemo(
    () => createFormatters(t, i18n.language, uses24HourClock),
    [t, i18n.language, uses24HourClock],
  );
}
