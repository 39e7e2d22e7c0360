export class FakeAppleSignIn {}
