import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { CharacterMessage } from '../../../components/CharacterMessage/CharacterMessage';
import { CheckCircle } from '../../../components/CheckCircle/CheckCircle';
import { FieldError } from '../../../components/FieldError/FieldError';
import { QueryStatus } from '../../../components/QueryStatus/QueryStatus';
import { RadioCard } from '../../../components/RadioCard/RadioCard';
import { formatCount } from '../../../domain/text/text';
import { useQuery } from '../../../hooks/useQuery';
import { useAppDispatch } from '../../../redux/hooks';
import { loadPlans, purchasePlan } from '../../../redux/thunks/billingThunks';
import type { Plan } from '../../../services/billing/Billing';
import { paywallStyles } from '../PaywallScreen.styles';
import { useBillingRequest } from '../useBillingRequest';

const PERIOD_LABELS = {
  yearly: { name: 'Yearly', unit: 'year' },
  monthly: { name: 'Monthly', unit: 'month' },
};

function formatPlanPrice(plan: Plan): string {
  return `${plan.formattedPrice} a ${PERIOD_LABELS[plan.period].unit}`;
}

function formatRenewalTerms(plan: Plan): string {
  const price = plan.trialEligible
    ? `Then ${formatPlanPrice(plan)}`
    : formatPlanPrice(plan);
  const period = plan.trialEligible ? 'trial or period' : 'period';
  return `${price}. Renews automatically unless you cancel in your store account at least 24 hours before the ${period} ends.`;
}

export function PlanOffer() {
  const dispatch = useAppDispatch();
  const plansQuery = useQuery(loadPlans);
  const { sendRequest, isPending } = useBillingRequest();
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);
  const plans = plansQuery.data;

  if (plansQuery.hasError) {
    return (
      <>
        <FieldError message="The store didn’t answer. Your tasks are safe. Try again when you like." />
        <Button label="Try again" onPress={plansQuery.retry} />
      </>
    );
  }
  if (!plans) {
    return <QueryStatus {...plansQuery} />;
  }
  if (plans.length === 0) {
    return (
      <CharacterMessage
        pose="tanukiIdle"
        message="Plus isn’t on sale yet. Everything else is yours for free."
      />
    );
  }

  const selectedPlan =
    plans.find(plan => plan.id === selectedPlanId) ?? plans[0];
  return (
    <>
      <View role="radiogroup" aria-label="Plans" style={paywallStyles.stack}>
        {plans.map(plan => (
          <RadioCard
            key={plan.id}
            label={`${PERIOD_LABELS[plan.period].name}, ${formatPlanPrice(
              plan,
            )}`}
            isSelected={plan === selectedPlan}
            onPress={() => setSelectedPlanId(plan.id)}
          >
            <CheckCircle isChecked={plan === selectedPlan} />
            <View style={paywallStyles.planTexts}>
              <View style={paywallStyles.planName}>
                <AppText variant="button">
                  {PERIOD_LABELS[plan.period].name}
                </AppText>
                {plan.formattedMonthlyPrice ? (
                  <AppText variant="caption" color="textSecondary">
                    Equals {plan.formattedMonthlyPrice} a month
                  </AppText>
                ) : null}
              </View>
              <AppText variant="button">{formatPlanPrice(plan)}</AppText>
            </View>
          </RadioCard>
        ))}
      </View>
      <Button
        label={
          selectedPlan.trialEligible
            ? `Try ${formatCount(selectedPlan.trialDayCount, 'day')} free`
            : 'Subscribe'
        }
        isBusy={isPending}
        onPress={() =>
          sendRequest(() => dispatch(purchasePlan(selectedPlan.id)))
        }
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {formatRenewalTerms(selectedPlan)}
      </AppText>
    </>
  );
}
