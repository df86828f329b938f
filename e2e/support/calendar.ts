export const DECEMBER_15 = new Date('2027-12-15T12:00:00+01:00');

/** Returns the calendar cell of a day such as "December 25". */
export function getDayCell({ page }, monthAndDay) {
  return page.getByRole('button', { name: new RegExp(`^\\w+day, ${monthAndDay}(,|$)`) });
}
