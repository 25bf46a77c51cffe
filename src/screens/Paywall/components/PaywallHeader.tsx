import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { CharacterIllustration } from '../../../components/CharacterIllustration/CharacterIllustration';
import { ScreenHeader } from '../../../components/ScreenHeader/ScreenHeader';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { paywallStyles } from '../PaywallScreen.styles';

export function PaywallHeader() {
  if (useIsCompactLayout()) {
    return (
      <ScreenHeader
        title="Hitotsu Plus"
        titleColor="onPrimaryContainer"
        navigationButton="close"
      />
    );
  }

  return (
    <View style={paywallStyles.header}>
      <View style={paywallStyles.closeButton}>
        <ScreenHeader navigationButton="close" />
      </View>
      <View style={paywallStyles.characters}>
        <CharacterIllustration pose="catIdle" size={72} />
        <CharacterIllustration pose="tanukiCheer" size={100} />
        <CharacterIllustration pose="dogIdle" size={72} />
      </View>
      <AppText role="heading" variant="title" color="onPrimaryContainer">
        Hitotsu Plus
      </AppText>
      <AppText variant="label" color="onPrimaryContainer">
        A little more help, at your pace
      </AppText>
    </View>
  );
}
