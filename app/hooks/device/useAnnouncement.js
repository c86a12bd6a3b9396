/** Android and browsers read live regions out by themselves. */
export default function useAnnouncement() {}
