import { sortCase } from './sortCase';

test('returns plain values, with dates resolved against the local date of now', () => {
  expect(
    sortCase({
      text: 'call the bank by Friday (10 min)',
      now: '2027-01-13T23:30:00',
    }),
  ).toEqual([
    {
      title: 'Call the bank',
      bucket: 'today',
      typeName: 'Contact',
      deadline: '2027-01-15',
      remainingMinutes: 10,
      weekdays: null,
    },
  ]);
});
