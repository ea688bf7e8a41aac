import { timezoneSchema } from '@roomtide/core/contract';
import places from '@vvo/tzdb/raw-time-zones.json';
import { zoneCity } from '../../format';

const MAX_RESULTS = 20;

export interface ZoneChoice {
  zone: string;
  /** Every name of the zone, such as "Asia/Calcutta" for "Asia/Kolkata". */
  aliases: string[];
  title: string;
  detail?: string;
}

const UTC = {
  name: 'UTC',
  alternativeName: 'Coordinated Universal Time',
  abbreviation: 'GMT',
  group: ['UTC', 'Etc/UTC'],
  countryName: 'No clock changes',
  countryCode: '',
  mainCities: [],
};
const catalogue = [...places, UTC];
type Entry = (typeof catalogue)[number];

/** What people call a country, beside its official name and its code. */
const OTHER_NAMES: Record<string, string> = {
  AE: 'UAE',
  CH: 'Schweiz Suisse',
  CI: 'Côte d’Ivoire Ivory Coast',
  CZ: 'Czech Republic',
  DE: 'Deutschland',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  MM: 'Burma',
  NL: 'Holland',
  TR: 'Türkiye Turkey',
  US: 'USA United States of America',
};

/** Lower case without accents, with a space before each word. */
function fold(text: string): string {
  const plain = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '');
  return ` ${plain.replace(/[\s,/_-]+/g, ' ').trim()}`;
}

/** An older phone may know a zone only by its former name, or not at all. */
function toChoice({ name, group, countryName, alternativeName }: Entry): ZoneChoice[] {
  const aliases = [name, ...group];
  const zone = aliases.find((alias) => timezoneSchema.safeParse(alias).success);
  const detail = `${countryName} · ${alternativeName}`;
  return zone ? [{ zone, aliases, title: zoneCity(name), detail }] : [];
}

export function describeZone(zone: string): ZoneChoice {
  const [known] = catalogue.filter(({ group }) => group.includes(zone)).flatMap(toChoice);
  return { aliases: [zone], ...known, zone, title: zoneCity(zone) };
}

/** Searches by the starts of words in cities, countries and the zones' names. */
export function findZones(query: string): ZoneChoice[] {
  const words = fold(query).match(/ \S+/g) ?? [];
  const matches = (...texts: string[]): boolean => {
    const folded = fold(texts.join(' '));
    return words.every((word) => folded.includes(word));
  };
  const placeNames = ({ name, countryName, countryCode }: Entry): string =>
    [zoneCity(name), countryName, countryCode, OTHER_NAMES[countryCode]].join(' ');
  const byPlace = catalogue.filter((entry) => matches(placeNames(entry)));
  // "UK" is the United Kingdom before it is the start of Ukraine.
  const byWholeWords = byPlace.filter((entry) =>
    words.every((word) => `${fold(placeNames(entry))} `.includes(`${word} `)),
  );
  const byAnything = catalogue.filter((entry) =>
    matches(
      entry.countryName,
      entry.alternativeName,
      entry.abbreviation,
      ...entry.mainCities,
      ...entry.group,
    ),
  );
  return [...new Set([...byWholeWords, ...byPlace, ...byAnything])]
    .slice(0, MAX_RESULTS)
    .flatMap(toChoice);
}
