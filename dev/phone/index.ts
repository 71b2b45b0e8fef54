import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Shell } from '@/app/Shell';
import { Mark } from '@/components/common/Mark';

registerRootComponent(() => createElement(Shell, null, createElement(Mark)));
