import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

// In rem, which a browser grows with the text. A phone does not, so there the text scale is applied.
const NARROWEST = {
  2: { className: 'min-w-[7.5rem]', width: 120, basis: '40%' },
  3: { className: 'min-w-[5.75rem]', width: 92, basis: '26%' },
  4: { className: 'min-w-[3.5rem]', width: 56, basis: '20%' },
} as const;

type ColumnsProps = PropsWithChildren<{ count: keyof typeof NARROWEST } & Pick<ViewProps, 'role' | 'aria-label'>>;

/** Equal columns, which become fewer when large text needs the room. */
export function Columns({ count, children, ...spoken }: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { className, width, basis } = NARROWEST[count];
  const cell = { flexBasis: basis, flexGrow: 1, flexShrink: 1, ...(fontScale > 1 && { minWidth: width * fontScale }) };
  return (
    <View className="flex-row flex-wrap gap-2" {...spoken}>
      {Children.map(children, (child) => (
        <View className={className} style={cell}>
          {child}
        </View>
      ))}
    </View>
  );
}
