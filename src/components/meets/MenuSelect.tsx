import { StyleSheet } from 'react-native';
import { size } from '../../theme';
import { Icon, PressableScale, Text, useDialogs, type MenuItem } from '../ui';

export type MenuOption<Value> = Pick<MenuItem, 'label' | 'description' | 'icon'> & { value: Value };

interface MenuSelectProps<Value> {
  title: string;
  options: MenuOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A text button that shows the selected option and opens a menu of all. */
export function MenuSelect<Value>({ title, options, value, onChange }: MenuSelectProps<Value>) {
  const { showMenu } = useDialogs();
  const label = options.find(option => option.value === value)?.label;
  const items = options.map(option => ({
    ...option,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <PressableScale
      aria-label={`${title}: ${label}`}
      onPress={() => showMenu(title, items)}
      style={styles.button}
    >
      <Text variant="label" color="accent" numberOfLines={1}>
        {label}
      </Text>
      <Icon name="chevron-down" size={14} color="accent" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
