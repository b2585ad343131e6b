import { hasDiscrepancy } from '@yacht-delivery/contract';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { StatusPill } from '../../../ui/status-pill.tsx';
import { Text } from '../../../ui/text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { RADIUS, SPACING } from '../../../ui/tokens.ts';
import { SignatureImage } from '../../handover/signature-image.tsx';
import { useDevice } from '../../runtime/runtime-context.tsx';
import { useIsOnline } from '../../runtime/use-is-online.ts';
import { LabelledValue } from './labelled-value.tsx';
import type { ReceiptState } from './use-proof-receipt.ts';

/** Leaves room for the sheet's title and button on a 568 pt screen. */
const MAX_PHOTO_HEIGHT_RATIO = 0.56;

export function ProofCard({
  signedName,
  receipt,
  hasDownloadFailed,
  retryDownload,
}: ReceiptState & { signedName: string }) {
  const { t } = useTranslation(['deliveries', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const discrepancyCount = receipt?.lines.filter(hasDiscrepancy).length ?? 0;
  return (
    <Card>
      {receipt && (
        <View style={styles.images}>
          <ProofPhoto key={receipt.photoPath} path={receipt.photoPath} />
          <View style={[styles.frame, styles.paper]}>
            <SignatureImage signature={receipt.signature} />
          </View>
        </View>
      )}
      {!receipt && !hasDownloadFailed && (
        <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.images}>
          <View style={styles.frame} />
          <View style={styles.frame} />
        </View>
      )}
      <View style={styles.signer}>
        <LabelledValue label={t('proof.signedBy')} value={signedName} />
        {discrepancyCount > 0 && (
          <StatusPill
            tone="warning"
            icon={TriangleAlert}
            label={t('proof.discrepancies', { count: discrepancyCount })}
          />
        )}
      </View>
      {hasDownloadFailed && (
        <Text variant="secondary" color="textMuted">
          {t('proof.downloadFailed')}
        </Text>
      )}
      {hasDownloadFailed && isOnline && (
        <Button
          label={t('common:retry')}
          variant="secondary"
          size="compact"
          onPress={retryDownload}
        />
      )}
    </Card>
  );
}

function ProofPhoto({ path }: { path: string | null }) {
  const { t } = useTranslation(['deliveries', 'common']);
  const styles = useStyles();
  const { photoFiles } = useDevice();
  const maxHeight = useWindowDimensions().height * MAX_PHOTO_HEIGHT_RATIO;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (!path || isUnreadable) {
    return (
      <View style={[styles.frame, styles.placeholder]}>
        <Icon icon={ImageOff} color="textMuted" size={24} />
        <Text variant="caption" color="textMuted" align="center">
          {t('proof.noPhoto')}
        </Text>
      </View>
    );
  }

  const source = { uri: photoFiles.getUri(path) };
  const closeSheet = () => setIsEnlarged(false);
  return (
    <>
      <Pressable
        aria-label={t('proof.photo')}
        onPress={() => setIsEnlarged(true)}
        style={styles.frame}
      >
        <Image source={source} onError={() => setIsUnreadable(true)} style={styles.thumbnail} />
      </Pressable>
      <Sheet isOpen={isEnlarged} title={t('proof.photo')} onClose={closeSheet}>
        <Image
          accessible
          role="img"
          aria-label={t('proof.photo')}
          source={source}
          resizeMode="contain"
          style={[styles.enlargedPhoto, { maxHeight }]}
        />
        <Button label={t('common:close')} variant="secondary" onPress={closeSheet} />
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  images: { flexDirection: 'row', gap: SPACING.md },
  signer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  frame: {
    flex: 1,
    height: 132,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
  paper: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.paper },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  thumbnail: { width: '100%', height: '100%' },
  enlargedPhoto: {
    width: '100%',
    aspectRatio: 3 / 4,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.background,
  },
}));
