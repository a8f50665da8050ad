import { splitPersonName } from '@tapsheet/core/text';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import type { Tone } from '../../themes/colors';
import { useColors } from '../../themes/theme-context';
import { radius } from '../../themes/tokens';
import { Text } from '../text/Text';

interface AvatarProps {
  name: string;
  photoRef?: string | null;
  size?: number;
  /** The colour of the presence dot. The row's text must state the presence too. */
  dotTone?: Tone;
}

function getInitials(name: string): string {
  const words = splitPersonName(name);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : [words[0] ?? name];
  return outerWords
    .map(word => [...(word ?? '')][0])
    .join('')
    .toUpperCase();
}

function AvatarPhoto({ photoRef }: { photoRef: string }): ReactElement {
  const source = usePhotoSource(photoRef);
  return <Image source={source} contentFit="cover" style={StyleSheet.absoluteFill} />;
}

export function Avatar({ name, photoRef, size = 40, dotTone }: AvatarProps): ReactElement {
  const colors = useColors();
  const dotSize = Math.round(size * 0.34);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.circle, { backgroundColor: colors.border }]}>
        <Text
          weight="medium"
          allowFontScaling={false}
          style={{ fontSize: size * 0.37, lineHeight: size * 0.56 }}
        >
          {getInitials(name)}
        </Text>
        {photoRef && <AvatarPhoto photoRef={photoRef} />}
      </View>
      {dotTone && (
        <View
          style={[
            styles.dot,
            {
              width: dotSize,
              height: dotSize,
              backgroundColor: colors.toneFill[dotTone],
              borderColor: colors.surface,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  dot: { position: 'absolute', right: -2, bottom: -2, borderWidth: 2, borderRadius: radius.pill },
});
