import ALargeSmallIcon from 'lucide-react-native/icons/a-large-small';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import { RowGroup } from '../../../components/RowGroup/RowGroup';
import { Section } from '../../../components/Section/Section';
import type { Option } from '../../../components/SegmentedControl/SegmentedControl';
import type { Appearance } from '../../../domain/settings/settings';
import { SettingSelectRow } from './SettingSelectRow';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'Match phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const TEXT_SCALE_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'Match phone' },
  ...[100, 115, 130, 150, 175, 200].map(percentage => ({
    value: percentage / 100,
    label: `${percentage}%`,
  })),
];

export function DisplaySection() {
  return (
    <Section title="Display">
      <RowGroup>
        <SettingSelectRow
          icon={SunMoonIcon}
          tint="lilac"
          title="Appearance"
          field="appearance"
          options={APPEARANCE_OPTIONS}
        />
        <SettingSelectRow
          icon={ALargeSmallIcon}
          tint="lilac"
          title="Text size"
          field="textScale"
          options={TEXT_SCALE_OPTIONS}
        />
      </RowGroup>
    </Section>
  );
}
