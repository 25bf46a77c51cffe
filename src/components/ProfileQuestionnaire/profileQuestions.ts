import type { LucideIcon } from 'lucide-react-native';
import BlendIcon from 'lucide-react-native/icons/blend';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import ClockIcon from 'lucide-react-native/icons/clock';
import FlowerIcon from 'lucide-react-native/icons/flower';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import HouseIcon from 'lucide-react-native/icons/house';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LeafIcon from 'lucide-react-native/icons/leaf';
import SproutIcon from 'lucide-react-native/icons/sprout';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { TintName } from '../../constants/colors';
import type { ProfileAnswers } from '../../domain/profile/profile';
import type { CharacterPose } from '../CharacterIllustration/characterArtwork';

export interface AnswerOption {
  answer: Partial<ProfileAnswers>;
  title: string;
  subtitle: string;
  icon: LucideIcon;
  tint: TintName;
}

interface ProfileQuestion {
  field: keyof ProfileAnswers;
  title: string;
  pose: CharacterPose;
  options: AnswerOption[];
}

export const PROFILE_QUESTIONS: ProfileQuestion[] = [
  {
    field: 'lifeArea',
    title: 'Where do things pile up most?',
    pose: 'tanukiIdle',
    options: [
      {
        answer: { lifeArea: 'work' },
        title: 'Work',
        subtitle: 'Emails, projects, people',
        icon: BriefcaseIcon,
        tint: 'sky',
      },
      {
        answer: { lifeArea: 'home' },
        title: 'Home',
        subtitle: 'Chores, errands, family',
        icon: HouseIcon,
        tint: 'lime',
      },
      {
        answer: { lifeArea: 'both' },
        title: 'Both',
        subtitle: 'A bit of everything',
        icon: BlendIcon,
        tint: 'mint',
      },
    ],
  },
  {
    field: 'stepSize',
    title: 'What size of step feels right?',
    pose: 'tanukiOffer',
    options: [
      {
        answer: { stepSize: 'tiny' },
        title: 'Tiny',
        subtitle: 'Show me a first small step',
        icon: FootprintsIcon,
        tint: 'peach',
      },
      {
        answer: { stepSize: 'normal' },
        title: 'Normal',
        subtitle: 'The task itself is fine',
        icon: LeafIcon,
        tint: 'mint',
      },
    ],
  },
  {
    field: 'dailyMinutes',
    title: 'How much time do you have in a day?',
    pose: 'catIdle',
    options: [
      {
        answer: { dailyMinutes: 30 },
        title: '30 minutes',
        subtitle: 'A little, here and there',
        icon: TimerIcon,
        tint: 'peach',
      },
      {
        answer: { dailyMinutes: 60 },
        title: '60 minutes',
        subtitle: 'About an hour',
        icon: ClockIcon,
        tint: 'mint',
      },
      {
        answer: { dailyMinutes: 120 },
        title: '120 minutes',
        subtitle: 'A good stretch',
        icon: HourglassIcon,
        tint: 'sky',
      },
    ],
  },
  {
    field: 'dailyTaskLimit',
    title: 'How many things are enough for one day?',
    pose: 'dogIdle',
    options: [
      {
        answer: { dailyTaskLimit: 3 },
        title: '3 things',
        subtitle: 'A gentle day',
        icon: SproutIcon,
        tint: 'lime',
      },
      {
        answer: { dailyTaskLimit: 5 },
        title: '5 things',
        subtitle: 'A fuller day',
        icon: FlowerIcon,
        tint: 'lilac',
      },
      {
        answer: { dailyTaskLimit: null },
        title: 'No limit',
        subtitle: 'I’ll see how it goes',
        icon: InfinityIcon,
        tint: 'mint',
      },
    ],
  },
];
