export const share = {
  title: 'Share',
  qrCode: 'QR code for {{url}}',
  copyLink: 'Copy link',
  linkCopied: 'Link copied',
  shareLink: 'Share link',
  shareQrCode: 'Share QR',
};
