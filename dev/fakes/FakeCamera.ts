export class FakeCamera {}
