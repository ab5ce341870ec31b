import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** A bordered surface without padding. */
export function Card({ className = '', ...props }: ViewProps): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-card ${className}`}
      {...props}
    />
  );
}

/** A card with a divider between its children, which are usually rows. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View className="mx-3.5 h-px bg-border" />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
