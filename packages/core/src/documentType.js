/**
 * @param {{vatStatus: 'special' | 'regular', transporter: 'producer' | 'buyer' | 'third'}} delivery
 * @returns {'purchase_special' | 'purchase_regular' | 'purchase_regular_with_delivery'}
 */
export const getDocumentType = ({ vatStatus, transporter }) => {
  if (vatStatus === 'special') return 'purchase_special';
  return transporter === 'producer' ? 'purchase_regular' : 'purchase_regular_with_delivery';
};
