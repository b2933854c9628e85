export const screenCases = [
  { route: 'Tabs', userId: 'maya', text: /1 of 2 held/, getParams: async () => ({ screen: 'Book' }) },
  { route: 'MyBookings', userId: 'maya', text: /The court is waterlogged/ },
  { route: 'MyBookings', userId: 'olivia', text: 'No upcoming bookings' },
  { route: 'Blocks', userId: 'olivia', text: 'New lines' },
  { route: 'BlockForm', userId: 'olivia', text: 'Add block' },
  { route: 'CourtsAndHours', userId: 'olivia', text: 'Save hours' },
];
