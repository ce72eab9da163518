import { Image, type ImageContentFit, type ImageProps } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import type { GalleryPhoto } from '../../../domain/photos';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { usePhotoFileQuery } from '../../../hooks/usePhotos';
import { usePrivateImage } from '../../../hooks/usePrivateImage';
import { colors, durations, spacing } from '../../../theme';

interface PhotoImageProps {
  photo: GalleryPhoto;
  /** `full` loads the 2048 px file and explains a failure; `list` loads 480 px and shows an icon. */
  size: 'list' | 'full';
  contentFit?: ImageContentFit;
  /** The text alternative; without it the image is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export const PhotoImage = memo(function PhotoImage({ photo, style, ...props }: PhotoImageProps) {
  return (
    <View style={[styles.frame, style]}>
      {photo.status === 'uploaded' ? (
        <UploadedImage
          key={photo.id}
          path={props.size === 'list' ? photo.listImageUrl : photo.imageUrl}
          {...props}
        />
      ) : (
        <QueuedImage photoId={photo.id} {...props} />
      )}
    </View>
  );
});

type SourceProps = Omit<PhotoImageProps, 'photo' | 'style'>;

function UploadedImage({ path, size, ...imageProps }: SourceProps & { path: string }) {
  const { source, attemptIndex, hasFailed, handleError, retry } = usePrivateImage(path);
  if (hasFailed) return <ImageFailure size={size} onRetry={retry} />;
  return (
    <MemoryCachedImage key={attemptIndex} source={source} onError={handleError} {...imageProps} />
  );
}

function QueuedImage({ photoId, contentFit, label }: SourceProps & { photoId: string }) {
  const uri = usePhotoFileQuery(photoId).data;
  return uri ? <MemoryCachedImage source={uri} contentFit={contentFit} label={label} /> : null;
}

type MemoryCachedImageProps = Pick<ImageProps, 'source' | 'contentFit' | 'onError'> & {
  label?: string;
};

/** Fills its parent. Every private photo is drawn by it, which keeps them out of the disk cache. */
export function MemoryCachedImage({ label = '', ...imageProps }: MemoryCachedImageProps) {
  return (
    <Image
      {...imageProps}
      cachePolicy="memory"
      draggable={false}
      transition={durations.fast}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}

function ImageFailure({ size, onRetry }: Pick<SourceProps, 'size'> & { onRetry: () => void }) {
  const isOnline = useIsOnline();
  return (
    <View style={styles.failure}>
      <Icon name={isOnline ? 'image-outline' : 'cloud-offline-outline'} size={28} color="muted" />
      {size === 'full' && (
        <AppText variant="caption" align="center">
          {isOnline ? 'We couldn’t load this photo.' : 'Connect to see this photo.'}
        </AppText>
      )}
      {size === 'full' && isOnline && (
        <Button variant="tinted" size="small" label="Retry" onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
