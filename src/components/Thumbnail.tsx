import { Image, type ImageContentPosition } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaUrl } from '../hooks/useMediaUrl';
import { colors, durations, radii } from '../theme';
import { illustrations, type IllustrationName } from '../theme/illustrations';
import { Icon } from './Icon';

export interface ImageSourceProps {
  /** A root-relative URL on the API server. */
  url?: string;
  /** Bundled artwork: the image itself without `url`, otherwise its placeholder. */
  illustration?: IllustrationName;
}

interface ThumbnailProps extends ImageSourceProps {
  /** The part of the image that a crop keeps; its centre by default. */
  contentPosition?: ImageContentPosition;
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Thumbnail({
  url,
  illustration,
  contentPosition,
  isDimmed,
  style,
  children,
}: ThumbnailProps) {
  const getMediaUrl = useMediaUrl();
  const bundledImage = illustration && illustrations[illustration];
  return (
    <View style={[styles.frame, style]}>
      {!bundledImage && <Placeholder />}
      <Image
        source={url ? getMediaUrl(url) : bundledImage}
        placeholder={url ? bundledImage : undefined}
        placeholderContentFit="cover"
        recyclingKey={url}
        contentFit="cover"
        contentPosition={contentPosition}
        cachePolicy="memory-disk"
        transition={durations.fast}
        accessibilityLabel=""
        aria-hidden
        style={StyleSheet.absoluteFill}
      />
      {isDimmed && <View style={styles.dimmer} />}
      {children}
    </View>
  );
}

/** Shows until the image covers it, and stays when the image is neither cached nor reachable. */
const Placeholder = memo(function Placeholder() {
  return (
    <View style={styles.placeholder}>
      <Icon name="leaf" color="accent" />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radii.sm, backgroundColor: colors.surfacePressed, overflow: 'hidden' },
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.3,
  },
  dimmer: { ...StyleSheet.absoluteFill, backgroundColor: colors.background, opacity: 0.55 },
});
