import { FlatList } from 'react-native';

import ReportRow from './ReportRow';

const getRowKey = ({ rowNumber }) => String(rowNumber);
const renderRow = ({ item }) => <ReportRow row={item} />;

/**
 * @param {{rows: object[], children: import('react').ReactElement}} props The child scrolls above the rows.
 * @returns {import('react').ReactNode}
 */
const ReportList = ({ rows, children }) => (
  <FlatList
    data={rows}
    keyExtractor={getRowKey}
    renderItem={renderRow}
    ListHeaderComponent={children}
    className="flex-1"
  />
);

export default ReportList;
