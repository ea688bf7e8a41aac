import { timezoneSchema } from '@roomtide/core/contract';
import catalogue from '@vvo/tzdb/raw-time-zones.json';
import { zoneCity } from '../../format';

const MAX_RESULTS = 20;

export interface ZoneChoice {
  zone: string;
  /** Every name of the zone, such as "Asia/Calcutta" for "Asia/Kolkata". */
  aliases: string[];
  title: string;
  detail?: string;
}

type Entry = (typeof catalogue)[number];

/** Lower case without accents, with a space before each word. */
function fold(text: string): string {
  const plain = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
  return ` ${plain.replace(/[\s,./_-]+/g, ' ').trim()}`;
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
  const byPlace = catalogue.filter((entry) => matches(zoneCity(entry.name), entry.countryName));
  const byAnything = catalogue.filter((entry) =>
    matches(
      entry.countryName,
      entry.alternativeName,
      entry.abbreviation,
      ...entry.mainCities,
      ...entry.group,
    ),
  );
  return [...new Set([...byPlace, ...byAnything])].slice(0, MAX_RESULTS).flatMap(toChoice);
}
