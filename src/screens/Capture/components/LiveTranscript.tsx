import MicIcon from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Notice } from '../../../components/Notice/Notice';
import { useTheme } from '../../../context/ThemeContext';
import { appendLine } from '../../../domain/text/text';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { createCaptureStyles } from '../CaptureScreen.styles';

const BAR_PEAK_SCALES = [
  0.2, 0.4, 0.6, 0.4, 0.8, 1, 0.6, 0.9, 0.7, 0.5, 0.7, 0.3,
];
const BAR_REST_SCALE = 0.14;

export function LiveTranscript({ audioLevel }: { audioLevel: Animated.Value }) {
  const styles = useStyles(createCaptureStyles);
  const { isReducedMotion } = useTheme();
  const { draftText, partialText } = useAppSelector(state => state.capture);
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <View style={styles.field}>
      <View style={styles.fieldContent}>
        <ScrollView
          ref={scrollViewRef}
          onContentSizeChange={() =>
            scrollViewRef.current?.scrollToEnd({ animated: false })
          }
        >
          <AppText variant="input" style={styles.fieldText}>
            {appendLine(draftText, '')}
            <AppText variant="input" color="textSecondary">
              {partialText}
            </AppText>
          </AppText>
        </ScrollView>
        <View style={styles.listeningBar}>
          <Notice icon={MicIcon} message="Listening" color="primary" />
          {!isReducedMotion && (
            <View style={styles.meter}>
              {BAR_PEAK_SCALES.map((peakScale, index) => (
                <Animated.View
                  key={index}
                  style={[
                    styles.meterBar,
                    {
                      transform: [
                        {
                          scaleY: audioLevel.interpolate({
                            inputRange: [0, 1],
                            outputRange: [BAR_REST_SCALE, peakScale],
                          }),
                        },
                      ],
                    },
                  ]}
                />
              ))}
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
