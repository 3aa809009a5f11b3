import {
  createNullableTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  newPasswordSchema,
} from '@/shared/forms/schemas';

test('required text rejects whitespace with the given message', () => {
  expect(createRequiredTextSchema('Enter a name.').validate('  ').error?.message).toBe('Enter a name.');
});

test('nullable text converts whitespace to null', () => {
  expect(createNullableTextSchema().validate('  ')).toEqual({ value: null });
});

test('text over the limit names the limit', () => {
  expect(createTextSchema().validate('a'.repeat(201)).error?.message).toBe('Keep this to 200 characters or fewer.');
});

test('an email address is trimmed', () => {
  expect(emailSchema.validate(' jo@example.com ')).toEqual({ value: 'jo@example.com' });
});

test('an email address without a top-level domain is rejected', () => {
  expect(emailSchema.validate('jo@example').error?.message).toBe('Enter an email address like name@example.com.');
});

test('the password limit counts bytes', () => {
  expect(newPasswordSchema.validate('é'.repeat(36)).error).toBeUndefined();
  expect(newPasswordSchema.validate('é'.repeat(37)).error?.message).toBe(
    'That password is too long. Choose a shorter one.',
  );
});
