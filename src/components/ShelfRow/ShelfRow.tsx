import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import ShelfPlank from '../../assets/artwork/shelf-plank.svg';
import { shelfRowStyles } from './ShelfRow.styles';

export const CHARMS_PER_ROW = 5;

interface ShelfRowProps {
  slotCount?: number;
  /** One element per slot, from the left. Each is laid out in a square. */
  children: ReactNode;
}

export function ShelfRow({
  slotCount = CHARMS_PER_ROW,
  children,
}: ShelfRowProps) {
  const items = Children.toArray(children);

  return (
    <View>
      <View style={shelfRowStyles.slots}>
        {Array.from({ length: slotCount }, (_, index) => (
          <View key={index} style={shelfRowStyles.slot}>
            {items[index]}
          </View>
        ))}
      </View>
      <View aria-hidden>
        <ShelfPlank width="100%" height={18} preserveAspectRatio="none" />
      </View>
    </View>
  );
}
