import { getDayOfPeriod, getMaxDayOfPeriod, groupRulesByStatus } from '@/utils/recurringRules';

import { buildRule } from '../support/reportBuilders';

const TODAY = '2027-01-22';

it.each([
  ['active', { active: true, next_date: '2027-01-25', end_date: null }],
  ['paused', { active: false, next_date: null, end_date: '2027-06-01' }],
  ['ended', { active: true, next_date: null, end_date: '2027-01-24' }],
  ['ended', { active: false, next_date: null, end_date: '2027-01-21' }],
])('groupRulesByStatus assigns the status %s to %j', (expected, fields) => {
  expect(groupRulesByStatus([buildRule(fields)], TODAY)).toMatchObject([{ status: expected }]);
});

it('groupRulesByStatus puts the rule that is due soonest first', () => {
  const rules = [
    buildRule({ label: 'Salary', next_date: '2027-02-05' }),
    buildRule({ label: 'Rent', next_date: '2027-01-25' }),
  ];

  const [group] = groupRulesByStatus(rules, TODAY);

  expect(group.rules.map(({ label }) => label)).toEqual(['Rent', 'Salary']);
});

it.each([
  ['weekly', 7],
  ['monthly', 24],
  ['yearly', 24],
] as const)('getDayOfPeriod of Sunday the 24th for a %s rule is %i', (frequency, expected) => {
  expect(getDayOfPeriod('2027-01-24', frequency)).toBe(expected);
});

it.each([
  ['weekly', '2027-02-10', 7],
  ['monthly', '2027-02-10', 31],
  ['yearly', '2027-02-10', 29],
  ['yearly', '2027-04-10', 30],
] as const)('getMaxDayOfPeriod of a %s rule from %s is %i', (frequency, start_date, expected) => {
  expect(getMaxDayOfPeriod(buildRule({ frequency, start_date }))).toBe(expected);
});
