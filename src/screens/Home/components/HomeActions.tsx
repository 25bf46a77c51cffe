import { useNavigation } from '@react-navigation/native';
import MicIcon from 'lucide-react-native/icons/mic';
import { Button } from '../../../components/Button/Button';
import { ButtonPair } from '../../../components/ButtonPair/ButtonPair';
import { CharacterIllustration } from '../../../components/CharacterIllustration/CharacterIllustration';
import { useAppSelector } from '../../../redux/hooks';
import {
  selectDoneTodayCount,
  selectTodayTasks,
  selectTomorrowTasks,
} from '../../../redux/selectors';

export function HomeActions() {
  const navigation = useNavigation();
  const hasTodayTasks = useAppSelector(
    state => selectTodayTasks(state).length > 0,
  );
  const hasDayCompleteView = useAppSelector(
    state =>
      selectDoneTodayCount(state) > 0 || selectTomorrowTasks(state).length > 0,
  );
  const captureProps = {
    label: 'Tell the cat',
    onPress: () => navigation.navigate('Capture'),
  };
  const drawProps = {
    label: 'Draw a card',
    onPress: () => navigation.navigate('CardDraw'),
  };

  if (hasTodayTasks) {
    return (
      <ButtonPair
        primary={<Button {...drawProps} />}
        secondary={
          <Button
            {...captureProps}
            variant="tonal"
            leading={<CharacterIllustration pose="catIdle" size={32} />}
          />
        }
      />
    );
  }

  const captureButton = <Button {...captureProps} icon={MicIcon} />;
  return hasDayCompleteView ? (
    <ButtonPair
      primary={captureButton}
      secondary={<Button {...drawProps} variant="tonal" />}
    />
  ) : (
    captureButton
  );
}
