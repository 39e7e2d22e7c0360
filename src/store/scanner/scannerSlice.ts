import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getCodeTitle, sortByUrgency } from '../../services/obd/codeTable';
import { recordsSynced } from '../garage/garageSlice';

const MAX_PAST_READING_COUNT = 50;

export interface DtcReading {
  code: string;
  description: string;
  readAt: string;
}

export interface CarScan {
  readAt: string;
  /** The codes of the latest read, the most urgent first. */
  readings: DtcReading[];
  /** The last reading of each code that has since gone, newest first. */
  pastReadings: DtcReading[];
}

interface ScannerState {
  scansByCarId: Record<string, CarScan>;
  aiExplanationsByCode: Record<string, string>;
}

const initialState: ScannerState = { scansByCarId: {}, aiExplanationsByCode: {} };

export const scannerSlice = createSlice({
  name: 'scanner',
  initialState,
  reducers: {
    codesRead(
      state,
      { payload }: PayloadAction<{ carId: string; codes: string[]; readAt: string }>,
    ) {
      const { carId, codes, readAt } = payload;
      const previous = state.scansByCarId[carId];
      const earlierReadings = previous ? [...previous.readings, ...previous.pastReadings] : [];
      state.scansByCarId[carId] = {
        readAt,
        readings: sortByUrgency(codes).map(code => ({
          code,
          description: getCodeTitle(code),
          readAt,
        })),
        pastReadings: earlierReadings
          .filter(({ code }) => !codes.includes(code))
          .slice(0, MAX_PAST_READING_COUNT),
      };
    },
    codeExplained(state, { payload }: PayloadAction<{ code: string; text: string }>) {
      state.aiExplanationsByCode[payload.code] = payload.text;
    },
  },
  extraReducers(builder) {
    builder.addCase(recordsSynced, (state, { payload: serverStates }) => {
      for (const { collection, id, record } of serverStates) {
        if (collection === 'cars' && record === null) {
          delete state.scansByCarId[id];
        }
      }
    });
  },
  selectors: {
    selectCarScan: (state, carId: string): CarScan | undefined => state.scansByCarId[carId],
    selectAiExplanation: (state, code: string): string | undefined =>
      state.aiExplanationsByCode[code],
  },
});

export const { codesRead, codeExplained } = scannerSlice.actions;
export const { selectCarScan, selectAiExplanation } = scannerSlice.selectors;
