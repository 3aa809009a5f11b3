export const TEST_PASSWORD = 'anvil-and-rasp';

export const TEST_LOGINS = {
  practice: { email: 'tom@example.com', displayName: 'Tom Hartley', description: 'A busy practice' },
  empty: { email: 'new@example.com', displayName: 'Megan Price', description: 'An empty account' },
  lapsed: { email: 'lapsed@example.com', displayName: 'Will Archer', description: 'A lapsed subscription' },
};
