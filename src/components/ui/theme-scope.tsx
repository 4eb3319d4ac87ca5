import { VariableContextProvider } from 'nativewind';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';

import { usePalette } from '@/hooks/use-palette';

/** Gives the colour classes their values. A web modal leaves the page's tree, so it needs a scope of its own. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const variables = useMemo(
    () => Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour])),
    [palette],
  );
  return <VariableContextProvider value={variables}>{children}</VariableContextProvider>;
}
