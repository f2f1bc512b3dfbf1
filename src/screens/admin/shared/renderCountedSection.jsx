import { SectionHeader } from '../../../components';

/**
 * @param {{section: {title: string, data: unknown[]}}} info From a SectionList.
 * @returns {import('react').ReactNode} The section's title and its number of rows.
 */
export const renderCountedSection = ({ section }) => (
  <SectionHeader title={section.title} value={section.data.length} />
);
