import { getDayKey } from './deadline';

// prettier-ignore
export const HOLIDAY_COUNTRIES = [
  'AE', 'AR', 'AT', 'AU', 'BE', 'BR', 'CA', 'CH', 'CL', 'CO', 'DE', 'EG', 'ES', 'FR', 'GB', 'ID',
  'IN', 'IT', 'JP', 'KR', 'MA', 'MX', 'NG', 'NL', 'PH', 'PL', 'PT', 'RU', 'SA', 'TR', 'US', 'VN',
] as const;

export type HolidayCountry = (typeof HOLIDAY_COUNTRIES)[number];

export interface Holiday {
  /** `yyyy-MM-dd`. */
  date: string;
  localName: string;
  /** The English name. */
  name: string;
}

export interface HolidayQuery {
  country: HolidayCountry;
  year: number;
}

// For each interface language other than English, the countries whose `localName` is in that language.
const COUNTRIES_BY_LANGUAGE: Partial<Record<string, HolidayCountry[]>> = {
  ar: ['AE', 'EG', 'MA', 'SA'],
  de: ['AT', 'CH', 'DE'],
  es: ['AR', 'CL', 'CO', 'ES', 'MX'],
  fr: ['FR'],
  hi: ['IN'],
  id: ['ID'],
  ja: ['JP'],
  ko: ['KR'],
  pt: ['BR', 'PT'],
  ru: ['RU'],
  tr: ['TR'],
};

const LATIN_LETTER = /[a-z]/i;

/** Returns the chosen country or else the device's region, and null if that is not a supported country. */
export function resolveHolidayCountry(
  countrySetting: string | null,
  regionCode: string | null,
): HolidayCountry | null {
  return HOLIDAY_COUNTRIES.find((country) => country === (countrySetting ?? regionCode)) ?? null;
}

/** Returns true if a reader of `language` may need the English names of the holidays of `country`. */
export function needsEnglishNames(country: HolidayCountry, language: string): boolean {
  return !COUNTRIES_BY_LANGUAGE[language]?.includes(country);
}

/** Returns the one name that fits in the month grid: `localName`, unless it is in a foreign, non-Latin script. */
export function getGridName({ localName, name }: Holiday, needsEnglishName: boolean): string {
  return needsEnglishName && !LATIN_LETTER.test(localName) ? name : localName;
}

export function getHolidaysOnDay(holidays: readonly Holiday[], date: Date): Holiday[] {
  const dayKey = getDayKey(date);
  return holidays.filter((holiday) => holiday.date === dayKey);
}
