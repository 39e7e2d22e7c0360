interface NamedCar {
  year: number;
  make: string;
  model: string;
}

export function formatCarName({ make, model }: Omit<NamedCar, 'year'>): string {
  return `${make} ${model}`;
}

export function formatCarTitle(car: NamedCar): string {
  return `${car.year} ${formatCarName(car)}`;
}
