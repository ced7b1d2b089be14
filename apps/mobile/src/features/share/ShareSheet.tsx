import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Card, Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../services/services';
import { fixedColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';

const QR_CODE_SIZE = 184;
const QR_CODE_FILE_NAME = 'goodturn-qr-code.png';

interface ShareSheetProps {
  /** The name of the shared contribution, person, community or Live. */
  title: string;
  /** The link's path, such as `/c/ID` or `/u/HANDLE`. */
  path: string;
  /** States who can open the link, if not everyone can. */
  audienceNote?: string;
  onClose: () => void;
  /** Further ways to share, shown below the actions. */
  children?: ReactNode;
}

export function ShareSheet({ title, path, audienceNote, onClose, children }: ShareSheetProps) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const copyText = useCopyText();
  const showToast = useToast();
  const url = useAccount().shareBaseUrl + path;
  const qrCodeRef = useRef<Svg>(null);
  const showFailure = () => showToast(t('errors.unknown'), 'error');

  function copyLink() {
    copyText(url, t('share.linkCopied'));
    onClose();
  }

  function shareQrCode() {
    qrCodeRef.current?.toDataURL((base64) => {
      sharing.sharePngImage(QR_CODE_FILE_NAME, base64).catch(showFailure);
    });
  }

  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      <Card align="center" padding="xl">
        <View
          accessible
          role="img"
          aria-label={t('share.qrCode', { url })}
          accessibilityIgnoresInvertColors
          style={styles.qrCode}
        >
          {/* Dark on light in both themes: some scanners cannot read an inverted code. */}
          <QRCode
            value={url}
            size={QR_CODE_SIZE}
            quietZone={spacing.xl}
            color={fixedColors.black}
            backgroundColor={fixedColors.onImage}
            getRef={(svg: Svg | null) => {
              qrCodeRef.current = svg;
            }}
          />
        </View>
        <Column gap="xs" style={styles.caption}>
          <Text variant="heading" isCentered numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textTertiary" isCentered numberOfLines={1}>
            {url.replace(/^https?:\/\//, '')}
          </Text>
        </Column>
        {audienceNote !== undefined && (
          <Text variant="caption" color="textSecondary" isCentered>
            {audienceNote}
          </Text>
        )}
      </Card>
      <Row align="flex-start" gap="sm">
        <ShareAction icon="link-variant" label={t('share.copyLink')} onPress={copyLink} />
        <ShareAction
          icon="export-variant"
          label={t('share.shareLink')}
          onPress={() => void sharing.shareLink(title, url).catch(showFailure)}
        />
        <ShareAction icon="qrcode" label={t('share.shareQrCode')} onPress={shareQrCode} />
      </Row>
      {children}
    </Sheet>
  );
}

interface ShareActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ShareAction({ icon, label, onPress }: ShareActionProps) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <IconDisc icon={icon} size={48} />
      <Text variant="caption" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  qrCode: { overflow: 'hidden', borderRadius: radius.card },
  caption: { alignSelf: 'stretch' },
  action: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
