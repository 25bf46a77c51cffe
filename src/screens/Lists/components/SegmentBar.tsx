import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import type { Option } from '../../../components/SegmentedControl/SegmentedControl';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import type { Bucket } from '../../../domain/tasks/task';
import { BUCKET_OPTIONS } from '../../../domain/tasks/taskLabels';
import { useStyles } from '../../../hooks/useStyles';
import { createListsStyles } from '../ListsScreen.styles';

export type ListSegment = Bucket | 'byType' | 'archive';

const SEGMENTS: Option<ListSegment>[] = [
  ...BUCKET_OPTIONS,
  { value: 'byType', label: 'By type' },
  { value: 'archive', label: 'Storage box' },
];

interface SegmentBarProps {
  segment: ListSegment;
  onChange: (segment: ListSegment) => void;
}

export function SegmentBar({ segment, onChange }: SegmentBarProps) {
  const styles = useStyles(createListsStyles);
  const { isReducedMotion } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);

  // Scrolling in proportion to the index keeps the selected segment and its neighbours in view.
  useEffect(() => {
    const fraction =
      SEGMENTS.findIndex(({ value }) => value === segment) /
      (SEGMENTS.length - 1);
    scrollViewRef.current?.scrollTo({
      x: fraction * Math.max(0, contentWidth - windowWidth),
      animated: !isReducedMotion,
    });
  }, [segment, contentWidth, windowWidth, isReducedMotion]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.segmentScroller}
      onContentSizeChange={width => setContentWidth(width)}
    >
      <View role="radiogroup" aria-label="List" style={styles.segmentTrack}>
        {SEGMENTS.map(({ value, label }) => {
          const isSelected = value === segment;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              style={styles.segmentTarget}
              onPress={() => onChange(value)}
            >
              <View
                style={[styles.segment, isSelected && styles.selectedSegment]}
              >
                <AppText
                  variant={isSelected ? 'labelStrong' : 'label'}
                  color={isSelected ? 'onPrimary' : 'textSecondary'}
                >
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
