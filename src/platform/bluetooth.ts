export type BluetoothService = object;
