export class FakeAppleIdentity {}
