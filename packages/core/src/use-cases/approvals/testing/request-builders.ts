/** Asks for a departure on 1 June 2026 at 16:00 local time. */
export function buildCorrectionInput(overrides = {}) {
  return {
    kind: 'correction',
    type: 'departure',
    at: '2026-06-01T14:00:00.000Z',
    recordId: null,
    interruptionTypeId: null,
    deleted: false,
    reason: 'Forgot to punch',
    ...overrides,
  };
}

/** Asks for a holiday from 2 to 7 July 2026, which has three working days. */
export function buildAbsenceInput({ types }, overrides = {}) {
  return {
    kind: 'absence',
    interruptionTypeId: types.HOLIDAY.id,
    startDate: '2026-07-02',
    endDate: '2026-07-07',
    isHalfDay: false,
    reason: 'Family trip',
    ...overrides,
  };
}
