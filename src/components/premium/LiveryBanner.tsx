export function LiveryBanner(_props: { liveryId: string | null; height: number }) {
  return null;
}
