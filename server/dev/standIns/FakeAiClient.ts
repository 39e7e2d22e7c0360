export class FakeAiClient {}
