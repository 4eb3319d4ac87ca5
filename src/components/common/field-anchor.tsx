import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { View } from 'react-native';

/** The views that a form can scroll to, by field name. */
export const FieldAnchors = createContext<Map<string, View> | null>(null);

export function FieldAnchor({
  name,
  className,
  children,
}: PropsWithChildren<{ name: string; className?: string }>): ReactNode {
  const anchors = use(FieldAnchors);
  return (
    <View collapsable={false} className={className} ref={(view) => void (view && anchors?.set(name, view))}>
      {children}
    </View>
  );
}
