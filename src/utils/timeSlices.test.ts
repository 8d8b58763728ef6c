import {visitInTimeSlices} from './timeSlices';

afterEach(() => jest.restoreAllMocks());

test('a waiting timer runs between slow items', async () => {
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(0);
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await visitInTimeSlices([1, 2], item => {
    events.push(item);
    getNow.mockReturnValue(item * 1000);
  });

  expect(events).toEqual([1, 'timer', 2]);
});
