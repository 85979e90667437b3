import { requireHttpsUrl } from './apiUrl';

it.each([undefined, '', 'http://api.example.org', 'api.example.org', 'https://'])(
  'refuses the API address %p',
  (apiUrl) => {
    expect(() => requireHttpsUrl(apiUrl)).toThrow('must be an https URL');
  },
);

it('removes a trailing slash', () => {
  expect(requireHttpsUrl('https://api.example.org/')).toBe('https://api.example.org');
});
