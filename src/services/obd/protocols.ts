export type Protocol =
  'j1850_pwm' | 'j1850_vpw' | 'iso9141' | 'kwp2000' | 'can11' | 'can29' | 'unknown';

/** How an adapter prints the messages of the ECUs. */
export interface ResponseFormat {
  protocol: Protocol;
  hasHeaders: boolean;
}

const PROTOCOLS_BY_NUMBER: Record<number, Protocol> = {
  1: 'j1850_pwm',
  2: 'j1850_vpw',
  3: 'iso9141',
  4: 'kwp2000',
  5: 'kwp2000',
  6: 'can11',
  7: 'can29',
  8: 'can11',
  9: 'can29',
};

/** `protocolNumber` is the answer to ATDPN. */
export function getProtocol(protocolNumber: number): Protocol {
  return PROTOCOLS_BY_NUMBER[protocolNumber] ?? 'unknown';
}

export function isCan(protocol: Protocol): boolean {
  return protocol === 'can11' || protocol === 'can29';
}

export function isJ1850(protocol: Protocol): boolean {
  return protocol === 'j1850_pwm' || protocol === 'j1850_vpw';
}
