import { DEMO_PASSWORD, DEMO_PIN, demoLogins } from '../demo/logins';
import { lanAddress } from '../server/addresses';

interface Addresses {
  host: string;
  metroPort: number;
  previewUrl: string;
  serverUrl: string;
}

const phoneAdvice = ({ host, metroPort }: Addresses) => {
  const address = lanAddress(host);
  if (!address) return ['  No phone can reach this machine. Join a network, and leave HOST unset.'];
  return [
    '  Join the same network. In Expo Go for SDK 57 or a development build,',
    `  scan Metro's QR code or open exp://${address}:${metroPort}`,
  ];
};

export const welcome = (addresses: Addresses) =>
  [
    '',
    'Weftwatch is ready. Its Demo Mill is simulated; sign up to start with no data.',
    '',
    `Test logins (password: ${DEMO_PASSWORD})`,
    ...Object.entries(demoLogins).map(([role, { email }]) => `  ${role.padEnd(12)}${email}`),
    `  On a shared device (Settings, Shared devices), every operator's PIN is ${DEMO_PIN}.`,
    '',
    'On a phone',
    ...phoneAdvice(addresses),
    '',
    'With no phone at hand',
    `  Open the browser preview at ${addresses.previewUrl}`,
    '',
    `The server is on ${addresses.serverUrl}. Its mail and pushes are printed here.`,
    'Ctrl-C stops everything.',
    '',
  ].join('\n');
