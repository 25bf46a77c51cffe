import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { SurfaceCard } from '../SurfaceCard/SurfaceCard';
import { createRowGroupStyles } from './RowGroup.styles';

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles(createRowGroupStyles);

  return (
    <SurfaceCard style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </SurfaceCard>
  );
}
