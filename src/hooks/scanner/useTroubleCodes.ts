import { useCallback, useEffect, useState } from 'react';
import { useDialogs, useToast } from '../../components/ui';
import { getCodesErrorMessage } from '../../services/obd/failures';
import type { ObdSession } from '../../services/obd/ObdSession';
import { useAppDispatch } from '../../store/hooks';
import { codesRead } from '../../store/scanner/scannerSlice';
import { formatCount } from '../../utils/text';

const CLEAR_CONFIRMATION = {
  title: 'Clear all codes?',
  message:
    "This turns the check-engine light off, but doesn't fix the cause. It also resets emissions readiness, so the car can fail an inspection until you've driven it for several days.",
  confirmLabel: 'Clear codes',
  isDestructive: true,
};

type Activity = 'reading' | 'clearing';

export interface TroubleCodeActions {
  activity: Activity | null;
  errorMessage: string | null;
  readCodes(): Promise<void>;
  /** Checks that the engine is off, asks for confirmation, clears, and reads again. */
  clearCodes(): Promise<void>;
}

/** Reads the car's codes into the store whenever a `session` opens. The actions need a session. */
export function useTroubleCodes(carId: string, session: ObdSession | null): TroubleCodeActions {
  const dispatch = useAppDispatch();
  const { confirmAction } = useDialogs();
  const { showToast } = useToast();
  const [activity, setActivity] = useState<Activity | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runActivity = useCallback(
    async (name: Activity, runTask: (openSession: ObdSession) => Promise<unknown>) => {
      if (!session) {
        return;
      }
      setActivity(name);
      setErrorMessage(null);
      try {
        await runTask(session);
      } catch (error) {
        setErrorMessage(getCodesErrorMessage(error));
      } finally {
        setActivity(null);
      }
    },
    [session],
  );

  const storeCodes = useCallback(
    async (openSession: ObdSession) => {
      const codes = await openSession.readTroubleCodes();
      dispatch(codesRead({ carId, codes, readAt: new Date().toISOString() }));
      return codes;
    },
    [carId, dispatch],
  );

  const readCodes = useCallback(
    () => runActivity('reading', storeCodes),
    [runActivity, storeCodes],
  );

  useEffect(() => {
    readCodes();
  }, [readCodes]);

  async function confirmAndClear(openSession: ObdSession): Promise<void> {
    await openSession.verifyEngineStopped();
    if (!(await confirmAction(CLEAR_CONFIRMATION))) {
      return;
    }
    await openSession.clearTroubleCodes();
    const remainingCodes = await storeCodes(openSession);
    showToast(
      remainingCodes.length === 0
        ? 'Codes cleared'
        : `${formatCount(remainingCodes.length, 'code')} came back. The fault is still there.`,
    );
  }

  return {
    activity,
    errorMessage,
    readCodes,
    clearCodes: () => runActivity('clearing', confirmAndClear),
  };
}
