import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { AppIcon } from '../../../components/AppIcon/AppIcon';
import { AppText } from '../../../components/AppText/AppText';
import { IconButton } from '../../../components/IconButton/IconButton';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import { Touchable } from '../../../components/Touchable/Touchable';
import { formatShortDate } from '../../../domain/dates/formatDate';
import { addDays, type LocalDate } from '../../../domain/dates/localDate';
import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { useAppSelector } from '../../../redux/hooks';
import { selectToday } from '../../../redux/selectors';
import { reportStyles } from '../ReportScreen.styles';

interface DateStepperProps {
  date: LocalDate;
  disabled?: boolean;
  onChange: (date: LocalDate) => void;
}

export function DateStepper({ date, disabled, onChange }: DateStepperProps) {
  const today = useAppSelector(selectToday);
  const { openPicker, picker } = useDateTimePicker({
    title: 'Pick a day',
    mode: 'date',
    initialValue: date,
    maximumDate: today,
    onConfirm: onChange,
  });
  const label = `${date === today ? 'Today, ' : ''}${formatShortDate(
    date,
    today,
  )}`;

  return (
    <SurfaceCard style={reportStyles.stepper}>
      <IconButton
        icon={ChevronLeftIcon}
        label="Previous day"
        variant="plain"
        disabled={disabled}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        aria-label={`${label}, pick a day`}
        disabled={disabled}
        style={reportStyles.stepperDate}
        onPress={openPicker}
      >
        <AppIcon icon={CalendarIcon} size={18} color="primary" />
        <AppText variant="button">{label}</AppText>
      </Touchable>
      <IconButton
        icon={ChevronRightIcon}
        label="Next day"
        variant="plain"
        disabled={disabled || date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      {picker}
    </SurfaceCard>
  );
}
