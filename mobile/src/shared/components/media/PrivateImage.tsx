import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePorts, useSessionHeaders } from '../../hooks';
import { usePalette } from '../../theme';
import { Icon } from '../Icon';

interface PrivateImageProps {
  mediaKey: string;
  /** The accessible description. An empty string marks the image as decorative. */
  label: string;
  /** Requests the small square copy. Use it in every list. */
  thumbnail?: boolean;
  fit?: 'cover' | 'contain';
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
}

/** A picture from `GET /media/:key`. It is cached in memory only. */
export function PrivateImage({
  mediaKey,
  label,
  thumbnail = false,
  fit = 'cover',
  style,
}: PrivateImageProps): ReactElement {
  const { apiUrl } = usePorts();
  const palette = usePalette();
  const headers = useSessionHeaders();
  const uri = `${apiUrl}/media/${mediaKey}${thumbnail ? '?size=thumbnail' : ''}`;
  const source = useMemo(() => ({ uri, headers }), [uri, headers]);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, fit === 'cover' && { backgroundColor: palette.line }, style]}>
      {failedUri === uri && <Icon name="image-off-outline" />}
      <Image
        source={source}
        recyclingKey={uri}
        cachePolicy="memory"
        contentFit={fit}
        accessible={label !== ''}
        accessibilityLabel={label}
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
