import {Children, Fragment, isValidElement, type ReactElement} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {Card} from '../atoms/Card';
import {Divider} from '../atoms/Divider';

/** A card of rows, with a divider between each two children. */
export function ListCard({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps} style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 0},
});
