import { View, type ViewProps } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { createSurfaceCardStyles } from './SurfaceCard.styles';

interface SurfaceCardProps extends ViewProps {
  variant?: 'plain' | 'warm';
}

export function SurfaceCard({
  variant = 'plain',
  style,
  ...viewProps
}: SurfaceCardProps) {
  const styles = useStyles(createSurfaceCardStyles);

  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}
