import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { Shell } from '@/app/Shell';
import { SheetHost } from '@/components/common/SheetHost';

const Providers = ({ children }: PropsWithChildren) => (
  <Shell>
    <SheetHost>{children}</SheetHost>
  </Shell>
);

/** Renders a control with the theme, texts and toasts around it, but no store or navigator. */
export const renderInShell = (element: ReactElement) => render(element, { wrapper: Providers });
