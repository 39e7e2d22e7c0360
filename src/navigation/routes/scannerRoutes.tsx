export type ScannerParamList = {
  Scanner: { carId: string };
};

export const scannerScreens = <></>;
