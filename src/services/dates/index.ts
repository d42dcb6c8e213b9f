import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const DATE_AND_TIME = 'D MMM YYYY, HH:mm';

export function localTime(isoTime: string): string {
  return dayjs(isoTime).format(DATE_AND_TIME);
}

export function utcTime(unixSeconds: number): string {
  return `${dayjs.unix(unixSeconds).utc().format(DATE_AND_TIME)} UTC`;
}

export const DAY_SECONDS = 24 * 3600;

export function startOfUtcDay(unixSeconds: number): number {
  return Math.floor(unixSeconds / DAY_SECONDS) * DAY_SECONDS;
}
