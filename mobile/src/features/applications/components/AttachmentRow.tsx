import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconBadge, Touchable } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../shared/theme';

interface AttachmentRowProps {
  fileName: string;
  mimeType: string;
  byteCount: number;
  /** Shown for a picture. It must fill its parent. */
  thumbnail: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
}

export function AttachmentRow({
  fileName,
  mimeType,
  byteCount,
  thumbnail,
  trailing,
  onPress,
}: AttachmentRowProps): ReactElement {
  const { formatFileSize } = useFormatters();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {mimeType.startsWith('image/') ? (
        <View style={styles.thumbnail}>{thumbnail}</View>
      ) : (
        <IconBadge icon="file-pdf-box" tone="danger" />
      )}
      <View style={styles.text}>
        <AppText weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        <AppText variant="small" color="secondary">
          {formatFileSize(byteCount)}
        </AppText>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  thumbnail: { width: 40, height: 40, borderRadius: RADIUS.pill, overflow: 'hidden' },
  text: { flex: 1 },
});
