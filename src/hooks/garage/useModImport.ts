import { useMemo, useState } from 'react';
import { useServices } from '../../platform/services';
import { LIMITS } from '../../services/api/generated/limits';
import { planModImport, type ImportPlan } from '../../services/garage/modImport';
import { selectCarMods } from '../../store/garage/garageSelectors';
import { useAppSelector } from '../../store/hooks';
import { DEVICE_LOCALE } from '../../utils/locale';
import {
  CSV_SIZE_MESSAGE,
  parseModCsv,
  type ModCsvOptions,
  type ModCsvResult,
} from '../../utils/modCsv';
import { useDefaultCurrency, useUnits } from '../usePreferences';

interface ModImport {
  /** Undefined until a readable file is chosen. */
  preview?: { fileName: string; result: ModCsvResult; plan: ImportPlan; exceedsModLimit: boolean };
  /** Why the chosen file is unreadable as a whole. */
  fileError?: string;
  isReading: boolean;
  options: ModCsvOptions;
  setOptions(options: ModCsvOptions): void;
  chooseFile(): Promise<void>;
}

type ChosenFile = { name: string; bytes: Uint8Array } | { error: string };

/** Reads a CSV file and compares it with a car's log. It changes nothing. */
export function useModImport(carId: string): ModImport {
  const { documents } = useServices();
  // The log as the screen opened. Following it would parse the file again for each synced batch.
  const [loggedMods] = useState(useAppSelector(state => selectCarMods(state, carId)));
  const defaultOptions = {
    currency: useDefaultCurrency(),
    units: useUnits(),
    locale: DEVICE_LOCALE,
  };
  const [options, setOptions] = useState<ModCsvOptions>(defaultOptions);
  const [file, setFile] = useState<ChosenFile>();
  const [isReading, setIsReading] = useState(false);

  const analysis = useMemo(() => {
    if (!file || 'error' in file) {
      return { fileError: file?.error };
    }
    const result = parseModCsv(file.bytes, options);
    const fileError = result.errors.find(error => error.row === null)?.message;
    if (fileError) {
      return { fileError };
    }
    const plan = planModImport(carId, result.mods, loggedMods);
    const exceedsModLimit = loggedMods.length + plan.newMods.length > LIMITS.modsPerCar;
    return { preview: { fileName: file.name, result, plan, exceedsModLimit } };
  }, [file, options, carId, loggedMods]);

  async function chooseFile(): Promise<void> {
    setIsReading(true);
    try {
      const document = await documents.pickDocument();
      if (document) {
        const isTooLarge = document.sizeBytes > LIMITS.csvBytes;
        setFile(
          isTooLarge
            ? { error: CSV_SIZE_MESSAGE }
            : { name: document.name, bytes: await document.readBytes() },
        );
        setOptions(defaultOptions);
      }
    } catch {
      setFile({ error: "Couldn't open that file. If it's in a cloud drive, download it first." });
    } finally {
      setIsReading(false);
    }
  }

  return { ...analysis, isReading, options, setOptions, chooseFile };
}
