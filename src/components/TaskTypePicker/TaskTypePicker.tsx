import { View } from 'react-native';
import { TINTS } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { useAppSelector } from '../../redux/hooks';
import { selectTaskTypes } from '../../redux/selectors';
import { AppIcon } from '../AppIcon/AppIcon';
import { AppText } from '../AppText/AppText';
import { Section } from '../Section/Section';
import { getTaskTypeAppearance } from '../TaskTypeChip/taskTypeAppearance';
import { Touchable } from '../Touchable/Touchable';
import { createTaskTypePickerStyles } from './TaskTypePicker.styles';

interface TaskTypePickerProps {
  typeId: string;
  onChange: (typeId: string) => void;
}

export function TaskTypePicker({ typeId, onChange }: TaskTypePickerProps) {
  const styles = useStyles(createTaskTypePickerStyles);
  const { colors } = useTheme();
  const taskTypes = useAppSelector(selectTaskTypes);

  return (
    <Section title="Type">
      <View role="radiogroup" aria-label="Type" style={styles.options}>
        {taskTypes.map(({ id, name }) => {
          const isSelected = id === typeId;
          const { icon, tint } = getTaskTypeAppearance(id);
          const { fill, text } = TINTS[tint];
          const color = isSelected ? text : 'textSecondary';
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isSelected}
              style={styles.target}
              onPress={() => onChange(id)}
            >
              <View
                style={[
                  styles.option,
                  isSelected && {
                    borderColor: colors[text],
                    backgroundColor: colors[fill],
                  },
                ]}
              >
                <AppIcon icon={icon} size={16} color={color} />
                <AppText
                  variant={isSelected ? 'labelStrong' : 'label'}
                  color={color}
                >
                  {name}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}
