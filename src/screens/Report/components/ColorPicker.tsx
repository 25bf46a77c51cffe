import CheckIcon from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon/AppIcon';
import { AppText } from '../../../components/AppText/AppText';
import { Touchable } from '../../../components/Touchable/Touchable';
import { TINTS } from '../../../constants/colors';
import { useTheme } from '../../../context/ThemeContext';
import {
  REPORT_COLORS,
  type ReportColor,
} from '../../../domain/reports/report';
import { reportStyles } from '../ReportScreen.styles';

const COLOR_LABELS: Record<ReportColor, string> = {
  peach: 'Peach',
  mint: 'Mint',
  sky: 'Sky',
};

interface ColorPickerProps {
  color: ReportColor;
  onChange: (color: ReportColor) => void;
}

export function ColorPicker({ color, onChange }: ColorPickerProps) {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label="Card colour"
      style={reportStyles.colorOptions}
    >
      {REPORT_COLORS.map(option => {
        const isSelected = option === color;
        const { fill, text } = TINTS[option];
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            style={reportStyles.colorOption}
            onPress={() => onChange(option)}
          >
            <View
              style={[
                reportStyles.swatch,
                {
                  backgroundColor: colors[fill],
                  borderColor: isSelected ? colors[text] : colors.outline,
                },
              ]}
            >
              {isSelected && <AppIcon icon={CheckIcon} color={text} />}
            </View>
            <AppText variant={isSelected ? 'labelStrong' : 'label'}>
              {COLOR_LABELS[option]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
