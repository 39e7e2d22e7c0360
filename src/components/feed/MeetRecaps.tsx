export function MeetRecaps(_props: { meetId: string }) {
  return null;
}
