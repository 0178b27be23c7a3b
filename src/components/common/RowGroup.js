import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { gaps } from '@constants/theme';
import Card from './Card';
import Hairline from './Hairline';

/** A card of rows, with hairlines between them. */
const RowGroup = ({ children }) => (
  <Card style={styles.group}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Hairline />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: { paddingVertical: gaps.tight, gap: gaps.tight },
});

export default RowGroup;
