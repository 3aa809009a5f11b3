import { createClientSchema, toClientFormValues } from '@/features/clients/form/client-schema';
import { buildClient } from '../../support/factories';

const schema = createClientSchema('GB');
const blankValues = toClientFormValues(null, 'GB');

test('a name alone makes a client with null contact details and no reminders', () => {
  expect(schema.validate({ ...blankValues, name: ' Jo Shaw ' })).toEqual({
    value: {
      name: 'Jo Shaw',
      phone: null,
      email: null,
      addressLine1: '',
      addressLine2: null,
      town: '',
      postcode: '',
      notes: '',
      remindersOptIn: false,
    },
  });
});

test('a phone number is converted to E.164 and a postcode to upper case', () => {
  const { value } = schema.validate({ ...blankValues, name: 'Jo', phone: '07700 900123', postcode: 'wr14 2aa' });
  expect(value).toMatchObject({ phone: '+447700900123', postcode: 'WR14 2AA' });
});

test.each([
  ['phone', '0770'],
  ['email', 'jo@'],
  ['notes', 'a'.repeat(10_001)],
])('an invalid %s is reported on that field', (name, text) => {
  expect(schema.validate({ ...blankValues, name: 'Jo', [name]: text }).error?.details[0]?.path).toEqual([name]);
});

test('a stored number is shown as it is dialled locally', () => {
  expect(toClientFormValues(buildClient({ phone: '+447700900123' }), 'GB').phone).toBe('07700 900123');
});
