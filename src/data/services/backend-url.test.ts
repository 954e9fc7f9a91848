import { assertBackendUrl } from '../../../backend-url.config';

const checkStoreBuild = (url) => () => assertBackendUrl({ EAS_BUILD: 'true', EXPO_PUBLIC_BACKEND_URL: url });

test.each([
  undefined,
  '',
  'api.example.org',
  'http://api.example.org',
  'https://localhost',
  'https://user:secret@api.example.org',
  'https://api.example.org?key=1',
  ' https://api.example.org',
])('a store build fails with the backend URL %j', (url) => {
  expect(checkStoreBuild(url)).toThrow('EXPO_PUBLIC_BACKEND_URL');
});

test.each(['https://api.example.org', 'https://example.org:8443/cellwright/'])('a store build accepts %s', (url) => {
  expect(checkStoreBuild(url)).not.toThrow();
});

test('development needs no backend URL', () => {
  expect(() => assertBackendUrl({})).not.toThrow();
});
