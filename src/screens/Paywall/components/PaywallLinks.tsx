import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { useDependencies } from '../../../context/DependenciesContext';
import { useToast } from '../../../context/ToastContext';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useAppDispatch } from '../../../redux/hooks';
import { restorePurchases } from '../../../redux/thunks/billingThunks';
import { paywallStyles } from '../PaywallScreen.styles';
import { useBillingRequest } from '../useBillingRequest';

export function PaywallLinks() {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { termsUrl, privacyUrl } = useDependencies().externalLinks;
  const { sendRequest, isPending } = useBillingRequest();
  const openUrl = useOpenUrl();

  async function restoreAndReport(): Promise<void> {
    const isRestored = await dispatch(restorePurchases());
    showToast({
      message: isRestored
        ? 'Your Plus is restored.'
        : 'No subscription was found for this store account.',
    });
  }

  return (
    <View style={paywallStyles.links}>
      <Button
        label="Restore purchases"
        variant="text"
        isCompact
        isBusy={isPending}
        onPress={() => sendRequest(restoreAndReport)}
      />
      {termsUrl ? (
        <Button
          label="Terms"
          variant="text"
          isCompact
          onPress={() => openUrl(termsUrl)}
        />
      ) : null}
      {privacyUrl ? (
        <Button
          label="Privacy"
          variant="text"
          isCompact
          onPress={() => openUrl(privacyUrl)}
        />
      ) : null}
    </View>
  );
}
