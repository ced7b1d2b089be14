export const messaging = {
  showEarlier: 'Show earlier messages',
  jumpToLatest: 'Jump to the latest message',
};
