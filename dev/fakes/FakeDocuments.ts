export class FakeDocuments {}
