export type Unsubscribe = () => void;

/** The subscribers of one value or event. */
export class Listeners<Value = void> {
  private readonly callbacks = new Set<(value: Value) => void>();

  get count(): number {
    return this.callbacks.size;
  }

  subscribe = (callback: (value: Value) => void): Unsubscribe => {
    this.callbacks.add(callback);
    return () => {
      this.callbacks.delete(callback);
    };
  };

  emit(value: Value): void {
    [...this.callbacks].forEach(callback => callback(value));
  }
}
