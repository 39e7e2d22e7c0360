import { useNavigation } from '@react-navigation/native';
import { useUnits } from '../../hooks/usePreferences';
import { selectMe } from '../../store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged, type Preferences } from '../../store/preferencesSlice';
import type { UnitSystem } from '../../utils/distance';
import { ListRow, RowGroup, useDialogs, type CardOption, type IconName } from '../ui';

const UNIT_OPTIONS: CardOption<UnitSystem>[] = [
  { value: 'imperial', label: 'Imperial', description: 'Miles, mph and °F', icon: 'flag-outline' },
  {
    value: 'metric',
    label: 'Metric',
    description: 'Kilometers, km/h and °C',
    icon: 'earth-outline',
  },
];

const APPEARANCE_OPTIONS: CardOption<Preferences['appearance']>[] = [
  {
    value: 'system',
    label: 'Automatic',
    description: 'Follows your phone',
    icon: 'phone-portrait-outline',
  },
  { value: 'light', label: 'Light', description: 'Best in daylight', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', description: 'Best on a night drive', icon: 'moon-outline' },
];

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  options: CardOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function ChoiceRow<Value>({ title, icon, options, value, onChange }: ChoiceRowProps<Value>) {
  const { showMenu } = useDialogs();
  const menuItems = options.map(option => ({
    ...option,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={menuItems.find(item => item.isSelected)?.label}
      onPress={() => showMenu(title, menuItems)}
    />
  );
}

export function PreferenceSettings() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const homeCity = useAppSelector(state => selectMe(state).homeCity);
  const appearance = useAppSelector(state => state.preferences.appearance);
  const units = useUnits();

  return (
    <RowGroup title="Preferences">
      <ListRow
        icon="home"
        title="Home city"
        subtitle={homeCity ?? 'Not set'}
        onPress={() => navigation.navigate('HomeCity')}
      />
      <ListRow
        icon="notifications"
        title="Notification options"
        onPress={() => navigation.navigate('NotificationOptions')}
      />
      <ChoiceRow
        icon="speedometer"
        title="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={value => dispatch(preferencesChanged({ units: value }))}
      />
      <ChoiceRow
        icon="contrast"
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={value => dispatch(preferencesChanged({ appearance: value }))}
      />
    </RowGroup>
  );
}
