import { View } from 'react-native';
import { TINTS } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';
import { getTaskType } from '../../domain/taskTypes/taskType';
import { useAppSelector } from '../../redux/hooks';
import { selectTaskTypes } from '../../redux/selectors';
import { AppIcon } from '../AppIcon/AppIcon';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { getTaskTypeAppearance } from './taskTypeAppearance';
import { taskTypeChipStyles } from './TaskTypeChip.styles';

interface TaskTypeChipProps {
  typeId: string;
  onPress?: () => void;
}

export function TaskTypeChip({ typeId, onPress }: TaskTypeChipProps) {
  const { colors } = useTheme();
  const name = useAppSelector(
    state => getTaskType(selectTaskTypes(state), typeId).name,
  );
  const { icon, tint } = getTaskTypeAppearance(typeId);
  const { fill, text } = TINTS[tint];

  const chip = (
    <View
      style={[
        taskTypeChipStyles.chip,
        onPress && taskTypeChipStyles.pressableChip,
        { backgroundColor: colors[fill] },
      ]}
    >
      <AppIcon icon={icon} size={14} color={text} />
      <AppText variant="caption" color={text}>
        {name}
      </AppText>
    </View>
  );

  return onPress ? (
    <Touchable
      aria-label={`Type: ${name}`}
      style={taskTypeChipStyles.target}
      onPress={onPress}
    >
      {chip}
    </Touchable>
  ) : (
    chip
  );
}
