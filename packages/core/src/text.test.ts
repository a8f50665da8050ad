import { filterByQuery, sortBySurname } from './text';

function sortNames(names) {
  return sortBySurname(names.map(name => ({ name }))).map(person => person.name);
}

test('sorts surnames in Czech order, with Ch after H', () => {
  const names = sortNames(['Ondřej Chalupa', 'Tomáš Dvořák', 'Eva Horáková', 'Lucie Černá']);

  expect(names).toEqual(['Lucie Černá', 'Tomáš Dvořák', 'Eva Horáková', 'Ondřej Chalupa']);
});

test('ignores academic titles when sorting by surname', () => {
  const names = sortNames(['Eva Horáková', 'Ing. Martin Beneš, Ph.D.']);

  expect(names).toEqual(['Ing. Martin Beneš, Ph.D.', 'Eva Horáková']);
});

test('matches the words of a query in any order and without diacritics', () => {
  const names = filterByQuery(['Šimon Žďárský', 'Šimon Novák'], 'zdarsky SIMON', name => name);

  expect(names).toEqual(['Šimon Žďárský']);
});

test('normalizes only the query when the same items are searched again', () => {
  const names = ['Růžena Malá', 'Zdeněk Říha'];
  filterByQuery(names, 'r', name => name);
  const normalize = jest.spyOn(String.prototype, 'normalize');

  filterByQuery(names, 'ri', name => name);

  expect(normalize.mock.contexts).toEqual(['ri']);
});
