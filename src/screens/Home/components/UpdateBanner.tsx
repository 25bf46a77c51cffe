import CircleArrowUpIcon from 'lucide-react-native/icons/circle-arrow-up';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon/AppIcon';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/IconButton/IconButton';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import { useDependencies } from '../../../context/DependenciesContext';
import { isNewerVersion } from '../../../domain/updates/version';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useStyles } from '../../../hooks/useStyles';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/selectors';
import { updateSettings } from '../../../redux/thunks/preferenceThunks';
import { createHomeStyles } from '../HomeScreen.styles';

export function UpdateBanner() {
  const styles = useStyles(createHomeStyles);
  const dispatch = useAppDispatch();
  const {
    apiClient,
    appVersion,
    externalLinks: { storeUrl },
  } = useDependencies();
  const { dismissedUpdateVersion } = useAppSelector(selectSettings);
  const [latestVersion, setLatestVersion] = useState(appVersion);
  const openUrl = useOpenUrl();
  const dismissBanner = useAsyncHandler(() =>
    dispatch(updateSettings({ dismissedUpdateVersion: latestVersion })),
  );

  useEffect(() => {
    // A failed check is normal while offline, and counts as no update.
    apiClient
      .getLatestVersion()
      .catch(() => appVersion)
      .then(setLatestVersion);
  }, [apiClient, appVersion]);

  if (
    !isNewerVersion(latestVersion, appVersion) ||
    latestVersion === dismissedUpdateVersion
  ) {
    return null;
  }

  return (
    <SurfaceCard style={styles.banner}>
      <AppIcon icon={CircleArrowUpIcon} color="primary" />
      <View style={styles.bannerContent}>
        <AppText variant="label">A new version is here</AppText>
        {storeUrl ? (
          <Button
            label="Update"
            variant="text"
            isCompact
            onPress={() => openUrl(storeUrl)}
          />
        ) : null}
      </View>
      <IconButton
        icon={XIcon}
        label="Dismiss the update notice"
        variant="plain"
        color="textSecondary"
        onPress={dismissBanner}
      />
    </SurfaceCard>
  );
}
