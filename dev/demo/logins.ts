import type { Role } from '@weftwatch/domain/contracts/members';

/** Everyone in the demo mill who has an e-mail has this password. */
export const DEMO_PASSWORD = 'weftwatch';

/** And every operator has this PIN. */
export const DEMO_PIN = '1234';

const login = (name: string, email: string) => ({ name, email, password: DEMO_PASSWORD });

export const demoLogins = {
  manager: login('Meera Shah', 'manager@demo.test'),
  supervisor: login('Imran Shaikh', 'supervisor@demo.test'),
  operator: login('Ravi Patel', 'operator@demo.test'),
} satisfies Record<Role, unknown>;
