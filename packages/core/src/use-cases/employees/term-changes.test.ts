import fc from 'fast-check';
import { getTermOnDate } from '../../model/employee';
import { buildTerm } from '../../testing/entity-builders';
import { listDates } from '../../timesheet/local-time';
import { applyTermChanges, pickTermValues } from './term-changes';

function changeTerms(terms, changes, validFrom, employedFrom = null) {
  return applyTermChanges({ terms: terms.map(buildTerm), employedFrom }, changes, validFrom);
}

function listRates(terms) {
  return terms.map(term => [term.validFrom, term.hourlyRate]);
}

test('adds a term that starts on validFrom', () => {
  const terms = changeTerms([{}], { hourlyRate: 220 }, '2026-06-15');

  expect(listRates(terms)).toEqual([
    ['2026-01-01', 200],
    ['2026-06-15', 220],
  ]);
});

test.each(['2025-11-01', '2026-01-01'])(
  'keeps the old rate before %s, which is not after the first term',
  validFrom => {
    const terms = changeTerms([{ validFrom: '2026-01-01' }], { hourlyRate: 220 }, validFrom);

    expect(listRates(terms)).toEqual([
      ['1950-01-01', 200],
      [validFrom, 220],
    ]);
  },
);

test('replaces the first term when the change applies from the first employed day', () => {
  const terms = changeTerms([{}], { hourlyRate: 220 }, '2026-01-01', '2026-01-01');

  expect(listRates(terms)).toEqual([['2026-01-01', 220]]);
});

test('replaces a term with the same validFrom', () => {
  const terms = changeTerms(
    [{}, { validFrom: '2026-06-01', hourlyRate: 2200 }],
    { hourlyRate: 220 },
    '2026-06-01',
  );

  expect(listRates(terms)).toEqual([
    ['2026-01-01', 200],
    ['2026-06-01', 220],
  ]);
});

test('carries a raise into a later term that changes only the centre', () => {
  const terms = changeTerms(
    [{}, { validFrom: '2026-08-01', centreId: 'warehouse' }],
    { hourlyRate: 220 },
    '2026-06-01',
  );

  expect(terms.at(-1)).toMatchObject({ centreId: 'warehouse', hourlyRate: 220 });
});

test('ends a raise at a later term that changes the rate', () => {
  const laterTerms = [
    { validFrom: '2026-08-01', hourlyRate: 250 },
    { validFrom: '2026-09-01', hourlyRate: 250, dailyFundHours: 6 },
  ];

  const terms = changeTerms([{}, ...laterTerms], { hourlyRate: 220 }, '2026-06-01');

  expect(terms.map(term => term.hourlyRate)).toEqual([200, 220, 250, 250]);
});

test('removes a scheduled term that is changed back to the previous values', () => {
  const terms = changeTerms(
    [{}, { validFrom: '2026-08-01', hourlyRate: 250 }],
    { hourlyRate: 200 },
    '2026-08-01',
  );

  expect(listRates(terms)).toEqual([['2026-01-01', 200]]);
});

test('adds no term when the values stay the same', () => {
  const terms = changeTerms([{}], { hourlyRate: 200 }, '2025-06-01');

  expect(listRates(terms)).toEqual([['2026-01-01', 200]]);
});

test('sorts work weekdays and drops repeated ones', () => {
  expect(pickTermValues({ workWeekdays: [5, 1, 5] })).toEqual({ workWeekdays: [1, 5] });
});

describe('after any sequence of changes', () => {
  const dates = listDates('2025-12-27', '2026-01-06');
  const changeArbitrary = fc.record({
    validFrom: fc.constantFrom(...dates),
    values: fc.record(
      { hourlyRate: fc.constantFrom(200, 220, 250), hasOvernightShifts: fc.boolean() },
      { requiredKeys: [] },
    ),
  });

  function applySequence(changes) {
    return changes.reduce(
      (terms, { values, validFrom }) => changeTerms(terms, values, validFrom),
      [buildTerm()],
    );
  }

  test('leaves every day before validFrom as it was', () => {
    fc.assert(
      fc.property(fc.array(changeArbitrary), changeArbitrary, (history, change) => {
        const listEarlierValues = terms =>
          dates
            .filter(date => date < change.validFrom)
            .map(date => pickTermValues(getTermOnDate(terms, date)));

        const terms = applySequence([...history, change]);

        expect(listEarlierValues(terms)).toEqual(listEarlierValues(applySequence(history)));
      }),
    );
  });

  test('has the changed values on validFrom', () => {
    fc.assert(
      fc.property(fc.array(changeArbitrary), changeArbitrary, (history, change) => {
        const terms = applySequence([...history, change]);

        expect(getTermOnDate(terms, change.validFrom)).toMatchObject({ ...change.values });
      }),
    );
  });

  test('keeps validFrom ascending and unique', () => {
    fc.assert(
      fc.property(fc.array(changeArbitrary), changes => {
        const startDates = applySequence(changes).map(term => term.validFrom);

        expect(startDates).toEqual([...new Set(startDates)].sort());
      }),
    );
  });
});
