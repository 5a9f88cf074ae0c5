import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/theme';

import { Card } from './Card';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
