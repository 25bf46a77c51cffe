import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../components/AppText/AppText';
import { CharacterIllustration } from '../../../components/CharacterIllustration/CharacterIllustration';
import { useDependencies } from '../../../context/DependenciesContext';
import { useTheme } from '../../../context/ThemeContext';
import {
  formatCountdown,
  getRemainingMs,
  ROUND_DURATION_MS,
} from '../../../domain/companion/companionRound';
import type { Timestamp } from '../../../domain/dates/localDate';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { companionStyles } from '../CompanionScreen.styles';

const FULL_SIZE = 300;
const COMPACT_SIZE = 240;
const STROKE_WIDTH = 14;
const SMOOTH_TICK_MS = 100;
const REDUCED_MOTION_TICK_MS = 1000;

interface TimerRingProps {
  endsAt: Timestamp;
  onEnd: () => void;
}

/** Holds the countdown state, so that a tick renders nothing else. */
export function TimerRing({ endsAt, onEnd }: TimerRingProps) {
  const { colors, isReducedMotion } = useTheme();
  const { clock } = useDependencies();
  const size = useIsCompactLayout() ? COMPACT_SIZE : FULL_SIZE;
  const [now, setNow] = useState(() => clock.getTimestamp());
  const remainingMs = getRemainingMs(endsAt, now);
  const isOver = remainingMs === 0;

  useEffect(() => {
    if (isOver) {
      onEnd();
      return;
    }
    const timer = setInterval(
      () => setNow(clock.getTimestamp()),
      isReducedMotion ? REDUCED_MOTION_TICK_MS : SMOOTH_TICK_MS,
    );
    return () => clearInterval(timer);
  }, [isOver, onEnd, clock, isReducedMotion]);

  const center = size / 2;
  const circleProps = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circleProps.r;
  const countdown = formatCountdown(remainingMs);

  return (
    <View accessible role="timer" aria-label={`${countdown} left`}>
      <Svg width={size} height={size}>
        <Circle
          {...circleProps}
          fill={colors.surface}
          stroke={colors.primaryContainer}
        />
        {!isOver && (
          <Circle
            {...circleProps}
            fill="none"
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={circumference}
            strokeDashoffset={
              circumference * (1 - remainingMs / ROUND_DURATION_MS)
            }
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={companionStyles.timerContent}>
        <CharacterIllustration pose="dogTea" size={size * 0.38} />
        <AppText variant="display">{countdown}</AppText>
        <AppText variant="badge" color="textSecondary">
          of {formatCountdown(ROUND_DURATION_MS)}
        </AppText>
      </View>
    </View>
  );
}
