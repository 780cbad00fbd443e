import {Children, Fragment, isValidElement} from 'react';
import {View, type ViewProps} from 'react-native';
import Card from './Card';
import Divider from './Divider';

interface ListGroupProps extends ViewProps {
  /** Draws a rounded card instead of a full-width section. */
  isInset?: boolean;
}

/** Separates its direct children with hairlines. */
export default function ListGroup({
  isInset = false,
  children,
  ...viewProps
}: ListGroupProps): React.JSX.Element {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
  if (isInset)
    return (
      <Card isPadded={false} {...viewProps}>
        {rows}
      </Card>
    );
  return (
    <View {...viewProps}>
      <Divider />
      {rows}
      <Divider />
    </View>
  );
}
