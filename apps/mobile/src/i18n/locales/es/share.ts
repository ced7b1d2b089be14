import type { share as english } from '../en/share';

export const share: typeof english = {
  title: 'Compartir',
  qrCode: 'Código QR de {{url}}',
  copyLink: 'Copiar enlace',
  linkCopied: 'Enlace copiado',
  shareLink: 'Enviar enlace',
  shareQrCode: 'Enviar QR',
};
