export class FakeBackground {}
