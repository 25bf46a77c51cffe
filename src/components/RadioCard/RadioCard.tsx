import type { ReactNode } from 'react';
import { useStyles } from '../../hooks/useStyles';
import { SurfaceCard } from '../SurfaceCard/SurfaceCard';
import { Touchable } from '../Touchable/Touchable';
import { createRadioCardStyles } from './RadioCard.styles';

interface RadioCardProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Laid out in a row. Include a `CheckCircle`. */
  children: ReactNode;
}

export function RadioCard({
  label,
  isSelected,
  onPress,
  children,
}: RadioCardProps) {
  const styles = useStyles(createRadioCardStyles);

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <SurfaceCard style={[styles.card, isSelected && styles.selected]}>
        {children}
      </SurfaceCard>
    </Touchable>
  );
}
