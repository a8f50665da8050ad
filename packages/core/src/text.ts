import { memoize } from 'es-toolkit';

const czechCollator = new Intl.Collator('cs', { numeric: true });

export function compareText(a: string, b: string): number {
  return czechCollator.compare(a, b);
}

/** Lower case without diacritics, for search and for matching typed names. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

// On Android, `normalize` is a call into Java, too slow to repeat for each item at each keystroke.
const foldItemText = memoize(foldText);

/** Keeps the items whose text contains every word of `query`, ignoring case and diacritics. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  if (query.trim() === '') {
    return items;
  }
  const words = foldText(query).split(/\s+/);
  return items.filter(item => {
    const text = foldItemText(getText(item));
    return words.every(word => text.includes(word));
  });
}

/** The words of a person's name without academic titles, such as "Ing." or ", Ph.D.". */
export function splitPersonName(name: string): string[] {
  const [nameBeforeComma = ''] = name.split(',');
  return nameBeforeComma.split(/\s+/).filter(word => word !== '' && !word.endsWith('.'));
}

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((a, b) => compareText(a.name, b.name));
}

/** Czech alphabetical order by surname, which is the last word of `name`. */
export function sortBySurname<Person extends { name: string }>(people: Person[]): Person[] {
  return people
    .map(person => ({ person, sortKey: splitPersonName(person.name).reverse().join(' ') }))
    .sort((a, b) => compareText(a.sortKey, b.sortKey))
    .map(({ person }) => person);
}

/** Joins the first `maxCount` names and counts the rest: `A, B, … (+3)`. */
export function joinNames(names: string[], maxCount = 10): string {
  const listedNames = names.slice(0, maxCount).join(', ');
  return names.length > maxCount ? `${listedNames}, … (+${names.length - maxCount})` : listedNames;
}
