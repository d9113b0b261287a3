import type {SummaryOf} from '@journal/core/entries/entrySchemas';
import type {FC} from 'react';
import {View} from 'react-native';
import {MediaImage} from '@/components/blocks/MediaImage/MediaImage';
import {Typography} from '@/components/blocks/Typography/Typography';

// A card crops a very tall or wide photo; the entry's own screen shows it whole.
const croppedRatio = (ratio: number): number => Math.min(2, Math.max(0.8, ratio));

export const PhotoDetails: FC<{entry: SummaryOf<'photo'>; isOpen: boolean}> = ({entry: {photos}, isOpen}) => (
  <View className="gap-s">
    {photos.slice(0, isOpen ? undefined : 1).map(({url, width, height}, index) => (
      <MediaImage
        key={index}
        url={url}
        label={`Photo ${index + 1} of ${photos.length}`}
        aspectRatio={isOpen ? width / height : croppedRatio(width / height)}
        className="w-full rounded-control"
      />
    ))}
    {!isOpen && photos.length > 1 && (
      <View aria-hidden className="absolute right-s bottom-s rounded-full bg-card px-s py-xs">
        <Typography variant="caption" className="font-semibold text-ink">1 of {photos.length}</Typography>
      </View>
    )}
  </View>
);
