import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { usePhotoSource } from '../../../hooks/usePhotoSource';
import { useColors } from '../../../themes/theme-context';
import { radius } from '../../../themes/tokens';
import { SheetButton } from './SheetButton';

// Check photos are purged after the retention period, so they stay out of the disk cache.
const CACHE_POLICY = 'memory';

function Thumbnail({ photoRef }: { photoRef: string }): ReactElement {
  const colors = useColors();
  const source = usePhotoSource(photoRef);
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.toneTint.neutral }]}>
      <User size={20} color={colors.toneText.neutral} />
      <Image source={source} cachePolicy={CACHE_POLICY} style={StyleSheet.absoluteFill} />
    </View>
  );
}

function FullPhoto({ photoRef }: { photoRef: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const source = usePhotoSource(photoRef);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyState
        icon={ImageOff}
        title={t('common.loadFailed')}
        message={t('attendance.record.photoFailed')}
        action={{
          label: t('common.retry'),
          variant: 'secondary',
          onPress: () => setHasFailed(false),
        }}
      />
    );
  }
  return (
    <Image
      source={source}
      cachePolicy={CACHE_POLICY}
      accessibilityLabel={t('attendance.record.photo')}
      contentFit="contain"
      onError={() => setHasFailed(true)}
      style={[styles.photo, { backgroundColor: colors.surface }]}
    />
  );
}

export function PhotoButton({
  title,
  photoRef,
}: {
  title: string;
  photoRef: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetButton
      label={t('attendance.record.showPhoto')}
      thumbnail={<Thumbnail photoRef={photoRef} />}
      title={title}
    >
      <FullPhoto photoRef={photoRef} />
    </SheetButton>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  photo: { height: 440, borderRadius: radius.card },
});
