import { memo } from 'react';
import { View } from 'react-native';
import Daruma from '../../assets/artwork/charm-01-daruma.svg';
import Omamori from '../../assets/artwork/charm-02-omamori.svg';
import Acorn from '../../assets/artwork/charm-03-acorn.svg';
import Bell from '../../assets/artwork/charm-04-bell.svg';
import Sakura from '../../assets/artwork/charm-05-sakura.svg';
import MapleLeaf from '../../assets/artwork/charm-06-maple-leaf.svg';
import CrescentMoon from '../../assets/artwork/charm-07-crescent-moon.svg';
import Star from '../../assets/artwork/charm-08-star.svg';
import Onigiri from '../../assets/artwork/charm-09-onigiri.svg';
import Taiyaki from '../../assets/artwork/charm-10-taiyaki.svg';
import Mushroom from '../../assets/artwork/charm-11-mushroom.svg';
import MountFuji from '../../assets/artwork/charm-12-mount-fuji.svg';
import { CHARM_COLORS } from '../../constants/colors';
import { getCharmName, type CharmDesign } from '../../domain/charms/charm';
import { charmImageStyles } from './CharmImage.styles';

/** The artwork of shape N is at index N - 1. */
const CHARM_ARTWORK = [
  Daruma,
  Omamori,
  Acorn,
  Bell,
  Sakura,
  MapleLeaf,
  CrescentMoon,
  Star,
  Onigiri,
  Taiyaki,
  Mushroom,
  MountFuji,
].map(artwork => memo(artwork));

interface CharmImageProps {
  charm: CharmDesign;
  /** Without a size, the charm fills the width of its parent. */
  size?: number;
}

export function CharmImage({ charm, size }: CharmImageProps) {
  const Artwork = CHARM_ARTWORK[charm.shape - 1];

  return (
    <View
      accessible
      role="img"
      aria-label={`${getCharmName(charm.shape)} charm`}
      style={[charmImageStyles.square, size !== undefined && { width: size }]}
    >
      <Artwork width="100%" height="100%" color={CHARM_COLORS[charm.color]} />
    </View>
  );
}
