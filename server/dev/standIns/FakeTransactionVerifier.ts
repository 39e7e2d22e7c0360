export class FakeTransactionVerifier {}
