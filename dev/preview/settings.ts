// Switches of the simulated phone that survive a reload, which stands for an app restart.

export function readSetting(name: string): boolean {
  return localStorage.getItem(`preview/${name}`) === 'true';
}

export function writeSetting(name: string, isEnabled: boolean): void {
  localStorage.setItem(`preview/${name}`, String(isEnabled));
}
