import { secureApiUrl } from './secureApiUrl';

it('takes an https address, without its last slash', () => {
  expect(secureApiUrl(' https://mill.example.com/ ')).toBe('https://mill.example.com');
});

it.each(['http://mill.example.com', 'mill.example.com', 'https://', '', undefined])(
  'refuses %p, and names the setting',
  (setting) => {
    expect(() => secureApiUrl(setting)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
