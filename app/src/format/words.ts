import { formatList } from '@roomtide/core/words';

/** "1 room", "3 rooms". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

const LONGEST_LIST = 130;

/** A list of what people have named. One that would fill the screen is "Kitchen and 7 more". */
export function formatNames(names: readonly string[]): string {
  const all = formatList(names);
  return all.length > LONGEST_LIST ? `${names[0]} and ${names.length - 1} more` : all;
}

/** "123 456", which is easier to read out than "123456". */
export function inGroups(code: string, size: number): string {
  return code.replace(new RegExp(`.{${size}}(?=.)`, 'g'), '$& ');
}
