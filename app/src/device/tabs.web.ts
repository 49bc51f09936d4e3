const channel = new BroadcastChannel('feltbog');

/** A page served over plain HTTP has no locks. Its tabs may then send the same write twice, which is harmless. */
export const exclusively = (name: string, work: () => Promise<void>) =>
  isSecureContext ? navigator.locks.request(name, work) : work();

export const tellOtherTabs = (topic: string) => channel.postMessage(topic);

export function listenToOtherTabs(topic: string, onNews: () => void) {
  const listener = ({ data }: MessageEvent) => data === topic && onNews();
  channel.addEventListener('message', listener);
  return () => channel.removeEventListener('message', listener);
}
