import type { share as english } from '../en/share';

export const share: typeof english = {
  title: 'Compartir',
  qrCode: 'Código QR de {{url}}',
  copyLink: 'Copiar enlace',
  linkCopied: 'Enlace copiado',
  shareLink: 'Compartir enlace',
  shareQrCode: 'Compartir QR',
};
