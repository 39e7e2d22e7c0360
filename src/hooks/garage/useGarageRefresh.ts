import { requestGaragePull, selectIsPulling } from '../../store/garage/garageSync';
import { useRuntime } from '../useRuntime';

/** Returns a function that pulls the garage, and resolves once the pull has succeeded or failed. */
export function useGarageRefresh(): () => Promise<void> {
  const { store } = useRuntime();
  return () =>
    new Promise(resolve => {
      store.dispatch(requestGaragePull());
      const unsubscribe = store.subscribe(resolveIfFinished);
      resolveIfFinished();

      function resolveIfFinished(): void {
        if (!selectIsPulling(store.getState())) {
          unsubscribe();
          resolve();
        }
      }
    });
}
