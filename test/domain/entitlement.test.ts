import { getPlan, getPlanStatus, type CachedEntitlement } from '@/domain/entitlement';

const trial: CachedEntitlement = {
  entitlement: 'trial',
  trialEndsAt: '2027-01-15T09:00:00.000Z',
  entitlementExpiresAt: null,
};
const subscription: CachedEntitlement = {
  ...trial,
  entitlement: 'active',
  entitlementExpiresAt: '2027-03-01T09:00:00.000Z',
};

test.each([
  ['2027-01-01T09:00:00.000Z', 14],
  ['2027-01-12T08:59:59.999Z', 4],
  ['2027-01-12T09:00:00.000Z', 3],
  ['2027-01-15T08:59:59.999Z', 1],
])('at %s a trial has %i days left', (now, remainingDayCount) => {
  expect(getPlanStatus(trial, now)).toMatchObject({ stage: 'trial', remainingDayCount });
});

test('a trial ends at trialEndsAt, with no offline allowance', () => {
  expect(getPlan(trial, '2027-01-15T09:00:00.000Z')).toBe('lapsed');
});

test.each([
  ['2027-03-01T08:59:59.999Z', 'active', 'active'],
  ['2027-03-01T09:00:00.000Z', 'unconfirmed', 'active'],
  ['2027-03-08T08:59:59.999Z', 'unconfirmed', 'active'],
  ['2027-03-08T09:00:00.000Z', 'allowanceEnded', 'lapsed'],
])('at %s a cached subscription is %s', (now, expectedStage, expectedPlan) => {
  expect(getPlanStatus(subscription, now).stage).toBe(expectedStage);
  expect(getPlan(subscription, now)).toBe(expectedPlan);
});

test('a subscription that the server reported as expired has no offline allowance', () => {
  expect(getPlanStatus({ ...subscription, entitlement: 'expired' }, '2027-03-01T09:00:00.000Z')).toEqual({
    stage: 'subscriptionEnded',
    endsAt: '2027-03-01T09:00:00.000Z',
  });
});

test('a refund during the trial leaves the rest of the trial', () => {
  const refunded = { ...trial, entitlementExpiresAt: '2027-01-05T09:00:00.000Z' };

  expect(getPlan(refunded, '2027-01-14T09:00:00.000Z')).toBe('trial');
  expect(getPlanStatus(refunded, '2027-01-16T09:00:00.000Z').stage).toBe('trialEnded');
});
