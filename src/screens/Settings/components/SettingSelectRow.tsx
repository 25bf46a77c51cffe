import { useState } from 'react';
import {
  ListRow,
  type ListRowProps,
} from '../../../components/ListRow/ListRow';
import { OptionSheet } from '../../../components/OptionSheet/OptionSheet';
import type { Option } from '../../../components/SegmentedControl/SegmentedControl';
import type { Settings } from '../../../domain/settings/settings';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/selectors';
import { updateSettings } from '../../../redux/thunks/preferenceThunks';

interface SettingSelectRowProps<Field extends keyof Settings>
  extends Pick<ListRowProps, 'title' | 'icon' | 'tint'> {
  field: Field;
  options: Option<Settings[Field]>[];
}

export function SettingSelectRow<Field extends keyof Settings>({
  field,
  options,
  ...rowProps
}: SettingSelectRowProps<Field>) {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectSettings(state)[field]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const saveValue = useAsyncHandler((nextValue: Settings[Field]) =>
    dispatch(updateSettings({ [field]: nextValue })),
  );

  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={rowProps.title}
          options={options}
          value={value}
          onSelect={saveValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
