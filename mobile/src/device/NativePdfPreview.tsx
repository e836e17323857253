import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfPreviewProps } from '../ports';

export function NativePdfPreview({ file, onError }: PdfPreviewProps): ReactElement {
  return (
    <Pdf
      source={{ uri: file.uri }}
      // The library's default turns certificate validation off.
      trustAllCerts={false}
      onError={onError}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});
