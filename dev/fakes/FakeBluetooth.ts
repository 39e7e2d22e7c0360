export class FakeBluetooth {}
