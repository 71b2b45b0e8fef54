import { execFileSync } from 'node:child_process';

const REQUEST = `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout - -subj /CN=localhost
  -addext subjectAltName=DNS:localhost,IP:127.0.0.1`;

/** A new self-signed certificate for the loopback address, and its key, in PEM. */
export const aCertificate = () => {
  const both = execFileSync('openssl', REQUEST.split(/\s+/), { encoding: 'utf8', stdio: 'pipe' });
  const [key, cert] = both.split(/(?=-----BEGIN CERTIFICATE)/);
  return { key, cert };
};
