import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with dividers between them. */
export default function RowGroup({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
