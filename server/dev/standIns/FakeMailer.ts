export class FakeMailer {}
