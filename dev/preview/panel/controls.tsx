import type { PropsWithChildren } from 'react';
import { readSetting, writeSetting } from '../settings';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section>
      <h2>{title}</h2>
      <div>{children}</div>
    </section>
  );
}

interface SettingSwitchProps {
  name: string;
  label: string;
  onChange(isEnabled: boolean): void;
}

export function SettingSwitch({ name, label, onChange }: SettingSwitchProps) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={readSetting(name)}
        onChange={event => {
          writeSetting(name, event.target.checked);
          onChange(event.target.checked);
        }}
      />{' '}
      {label}
    </label>
  );
}
