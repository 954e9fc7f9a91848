import { createMicrophonePermission } from './native-microphone-permission';

test.each([
  ['an expired one-time grant', 'granted', true, 'undetermined'],
  ['a refused prompt', 'denied', true, 'denied'],
  ['a grant that was revoked in the iOS settings', 'granted', false, 'denied'],
])('the status after %s', async (_, promptStatus, canAskAgain, expectedStatus) => {
  const values = new Map();
  const permission = createMicrophonePermission(
    {
      requestRecordingPermissionsAsync: async () => ({ status: promptStatus }),
      getRecordingPermissionsAsync: async () => ({ status: 'denied', canAskAgain }),
    },
    { getItem: async (key) => values.get(key), setItem: async (key, value) => values.set(key, value) },
  );
  await permission.request();
  expect(await permission.getStatus()).toBe(expectedStatus);
});
