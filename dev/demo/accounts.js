const createAccount = (userId, displayName, description) => ({
  userId,
  displayName,
  email: `${userId}@example.com`,
  description,
});

/** The demo club's sign-ins. The app's dev entry imports this file, so it has no Node imports. */
export const DEMO_ACCOUNTS = [
  createAccount('maya', 'Maya Duarte', '4th in Class B'),
  createAccount('ines', 'Ines Rocha', '3rd in Class B'),
  createAccount('theo', 'Theo Lind', '5th in Class B'),
  createAccount('olivia', 'Olivia Grant', 'Organizer'),
  createAccount('noah', 'Noah Fischer', 'No arena yet'),
];
