import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { DARK_COLORS } from '../../theme/colors';
import type { PdfFailure, PdfViewProps } from '../views';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;
/** react-native-pdf has no error codes. Both platforms send this text. */
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password.';

function classifyError(error: object): PdfFailure {
  const needsPassword = error instanceof Error && error.message === PASSWORD_ERROR_MESSAGE;
  return needsPassword ? 'pdf_password_required' : 'file_damaged';
}

/** Android opens the file only while the view is attached and has a non-zero width and height. */
export function PdfView({ uri, onLoad, onFailure }: PdfViewProps): ReactElement {
  return (
    <Pdf
      key={uri}
      source={{ uri }}
      style={styles.pdf}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onError={(error) => onFailure(classifyError(error))}
    />
  );
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes touches through a view without a background, to the gallery.
  pdf: { flex: 1, alignSelf: 'stretch', backgroundColor: DARK_COLORS.background },
});
