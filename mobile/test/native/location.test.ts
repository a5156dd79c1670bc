import { getLastKnownPositionAsync } from 'expo-location';
import { phoneLocation } from '../../src/native/location.ts';
import { stubLocation } from '../support/native-location.ts';

test('reading the permission shows no prompt', async () => {
  const { requestPermission } = stubLocation();

  expect(await phoneLocation.getPermission()).toBe('undetermined');

  expect(requestPermission).not.toHaveBeenCalled();
});

test.each(['granted', 'denied'])('the prompt reports the answer "%s"', async (answer) => {
  stubLocation({ answer });

  expect(await phoneLocation.requestPermission()).toBe(answer);
});

test('a position is longitude, then latitude', async () => {
  stubLocation({ position: [9.27, 45.58] });

  expect(await phoneLocation.getPosition({ canPrompt: false })).toEqual([9.27, 45.58]);
});

test('a recent position is used without waiting for a new one', async () => {
  stubLocation({ position: [9.27, 45.58] });
  getLastKnownPositionAsync.mockResolvedValue({ coords: { longitude: 12.49, latitude: 41.89 } });

  expect(await phoneLocation.getPosition({ canPrompt: false })).toEqual([12.49, 41.89]);
});

test('with location services off, the position rejects', async () => {
  stubLocation({ permission: 'granted' });

  await expect(phoneLocation.getPosition({ canPrompt: false })).rejects.toThrow('Location services are disabled');
});
