import { useCallback, useEffect } from 'react';
import { useExplainTroubleCodeMutation } from '../../services/api/generated/endpoints';
import { getErrorMessage } from '../../services/errorMessages';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { codeExplained, selectAiExplanation } from '../../store/scanner/scannerSlice';

const OFFLINE_MESSAGE = "This code will be explained once you're back online.";

interface AiExplanation {
  text?: string;
  errorMessage?: string;
  /** Present if a retry can help. */
  retryRequest?(): void;
}

/** Asks the server once per `code`. The answer is stored, so it stays readable offline. */
export function useAiExplanation(code: string): AiExplanation {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const text = useAppSelector(state => selectAiExplanation(state, code));
  const [explainTroubleCode, { error }] = useExplainTroubleCodeMutation();

  const requestExplanation = useCallback(async () => {
    const { data } = await explainTroubleCode({ body: { code } });
    if (data) {
      dispatch(codeExplained(data));
    }
  }, [code, dispatch, explainTroubleCode]);

  useEffect(() => {
    if (isOnline && text === undefined) {
      requestExplanation();
    }
  }, [isOnline, text, requestExplanation]);

  if (text !== undefined) {
    return { text };
  }
  if (!isOnline) {
    return { errorMessage: OFFLINE_MESSAGE };
  }
  return error ? { errorMessage: getErrorMessage(error), retryRequest: requestExplanation } : {};
}
