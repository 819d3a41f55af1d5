import { Children, Fragment, isValidElement, memo, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { tv } from 'tailwind-variants/lite';

const getCardClassName = tv({
  base: 'rounded-card p-4',
  variants: {
    tone: { surface: 'bg-surface', accent: 'bg-accent-container', danger: 'bg-danger-container' },
  },
});

type CardProps = ViewProps & { tone?: 'surface' | 'accent' | 'danger' };

export function Card({ tone = 'surface', className, ...props }: CardProps): ReactElement {
  return <View className={getCardClassName({ tone, className })} {...props} />;
}

export const Divider = memo(function Divider(): ReactElement {
  return <View className="mx-4 h-px bg-divider" />;
});

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** The first cell's padding equals a divider, because FlashList ignores a 1-point height difference. */
const getCellClassName = tv({
  base: 'overflow-hidden bg-surface',
  variants: { isFirst: { true: 'rounded-t-card pt-px' }, isLast: { true: 'rounded-b-card' } },
});

type RowGroupCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualised list. Consecutive cells look like one RowGroup. */
export function RowGroupCell({ isFirst, isLast, children }: RowGroupCellProps): ReactElement {
  return (
    <View className={getCellClassName({ isFirst, isLast })}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
