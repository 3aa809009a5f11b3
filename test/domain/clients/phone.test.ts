import { formatPhone, isPossiblePhone, parsePhone } from '@/domain/clients/phone';

test.each([
  ['07400 123456', 'GB', '+447400123456'],
  ['+44 (0)7400 123456', 'GB', '+447400123456'],
  ['0044 7400 123456', 'GB', '+447400123456'],
  ['07700 900123', 'GB', '+447700900123'],
  ['\u202a+44\u00a07700\u00a0900123\u202c', 'US', '+447700900123'],
  ['(202) 555-0143', 'US', '+12025550143'],
  ['+12025550143', 'AQ', '+12025550143'],
])('parses %p in %s as %s', (text, regionCode, expected) => {
  expect(parsePhone(text, regionCode)).toBe(expected);
});

test.each(['', '0740', 'ring the yard', '07400 123456 or 07400 654321', '01632 960123 ext. 4'])(
  'rejects %p',
  (text) => {
    expect(parsePhone(text, 'GB')).toBeNull();
  },
);

test.each([
  ['+447700900123', 'GB', '07700 900123'],
  ['+12025550143', 'US', '(202) 555-0143'],
  ['+353851234567', 'GB', '+353 85 123 4567'],
])('formats %s in %s as %p', (phone, regionCode, expected) => {
  expect(formatPhone(phone, regionCode)).toBe(expected);
});

test.each([
  ['+447700900123', true],
  ['+4477', false],
  [null, false],
])('isPossiblePhone(%p) is %p', (phone, expected) => {
  expect(isPossiblePhone(phone)).toBe(expected);
});
