export function ProfilePosts(_props: { userId: string }) {
  return null;
}
