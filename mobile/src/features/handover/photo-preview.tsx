import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS } from '../../ui/tokens.ts';
import { useDevice } from '../runtime/runtime-context.tsx';

/** That of a phone camera held upright. A photo of another shape gets bars. */
const FRAME_ASPECT_RATIO = 3 / 4;

/** Shows the whole photo, because a cropped edge could hide a guest. */
export function PhotoPreview({ path }: { path: string }) {
  const { t } = useTranslation('handover');
  const styles = useStyles();
  const { photoFiles } = useDevice();
  const [area, setArea] = useState({ width: 0, height: 0 });
  // A multiple of 3 gives a whole height, so that rounding leaves no hairline beside the photo.
  const width = 3 * Math.floor(Math.min(area.width, area.height * FRAME_ASPECT_RATIO) / 3);
  return (
    <View onLayout={(event) => setArea(event.nativeEvent.layout)} style={styles.area}>
      <Image
        accessible
        aria-label={t('photo.image')}
        source={{ uri: photoFiles.getUri(path) }}
        resizeMode="contain"
        style={[styles.image, { width, height: width / FRAME_ASPECT_RATIO }]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  area: { flex: 1, alignItems: 'center' },
  image: { position: 'absolute', borderRadius: RADIUS.sheet, backgroundColor: colors.brand },
}));
