import * as Location from 'expo-location';

import { locationService } from './location-service';

jest.mock('expo-location', () => ({ Accuracy: {}, watchPositionAsync: jest.fn() }));

it('starts a watch without the system dialog that would pause the app', async () => {
  await locationService.watchPosition(() => undefined);
  expect(Location.watchPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
    expect.any(Function),
  );
});
