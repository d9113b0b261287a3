import {useQuery} from '@tanstack/react-query';
import {Image, type ImageContentFit} from 'expo-image';
import {useAtomValue} from 'jotai';
import {type FC, type ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {useAppServices} from '@/hooks/useAppServices';
import {classNames} from '@/utils/classNames';

type MediaImageProps = {
  url: string;
  label: string;
  className?: string;
  aspectRatio?: number;
  contentFit?: ImageContentFit;
  /** Shown when the image cannot be loaded, as when offline. */
  fallback?: ReactNode;
};

/** A media URL's image: this device's copy if it has one, otherwise the server's. */
export const MediaImage: FC<MediaImageProps> = ({url, label, className, aspectRatio, contentFit = 'cover', fallback}) => {
  const {api, membership, photos} = useAppServices();
  const token = useAtomValue(membership.tokenAtom);
  const {data: localUri, isPending} = useQuery({queryKey: ['localPhoto', url], queryFn: () => photos.localUriOf(url), staleTime: Infinity});
  // On the web, a new source object fetches the image again.
  const source = useMemo(() => {
    if (localUri) return {uri: localUri};
    return isPending || !token ? null : {uri: api.addressOf(url), headers: {authorization: `Bearer ${token}`}};
  }, [api, isPending, localUri, token, url]);
  const [failed, setFailed] = useState<typeof source>();

  return (
    <View accessible role="img" aria-label={label} className={classNames('overflow-hidden bg-well', className)} style={{aspectRatio}}>
      {source && source !== failed && (
        <Image
          source={source}
          // On the web, expo-image drops `alt`.
          accessibilityLabel=""
          recyclingKey={url}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
          onError={() => setFailed(source)}
        />
      )}
      {source === failed && (fallback ?? (
        <View className="grow items-center justify-center">
          <Icon name="image-off-outline" tone="muted" />
        </View>
      ))}
    </View>
  );
};
