import type { Charm } from '../../domain/charms/charm';
import { CharmImage } from '../CharmImage/CharmImage';
import { ShelfRow } from './ShelfRow';

interface CharmRowProps {
  charms: Charm[];
  slotCount?: number;
}

export function CharmRow({ charms, slotCount }: CharmRowProps) {
  return (
    <ShelfRow slotCount={slotCount}>
      {charms.map(charm => (
        <CharmImage key={charm.id} charm={charm} />
      ))}
    </ShelfRow>
  );
}
