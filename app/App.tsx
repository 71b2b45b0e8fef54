import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import type { AppServices } from '@/services/appServices';
import { Runtime } from '@/services/Runtime';
import { RuntimeContext } from '@/services/useRuntime';

import { Navigation } from './navigation/Navigation';
import { Recovery } from './Recovery';
import { Shell } from './Shell';

interface AppProps {
  services: AppServices;
}

export const App = ({ services }: AppProps) => {
  const [runtime] = useState(() => new Runtime(services));
  useEffect(() => runtime.watch(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <Shell>
          {/* The runtime is above this, so the outbox goes on sending after a render error. */}
          <Recovery>
            <Navigation />
          </Recovery>
        </Shell>
      </Provider>
    </RuntimeContext>
  );
};
