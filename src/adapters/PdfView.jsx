import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

const styles = StyleSheet.create({ document: { flex: 1 } });

const renderActivityIndicator = () => <ActivityIndicator />;

/**
 * Shows a local PDF file at the width of its parent, with scrolling and zoom.
 * @param {import('./types').PdfViewProps} props
 * @returns {import('react').ReactElement}
 */
const PdfView = ({ uri, onError }) => (
  <Pdf
    source={{ uri }}
    fitPolicy={FIT_WIDTH}
    trustAllCerts={false}
    renderActivityIndicator={renderActivityIndicator}
    onError={onError}
    style={styles.document}
  />
);

export default PdfView;
