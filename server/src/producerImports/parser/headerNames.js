/** The headers that name each kind of column. Two of one kind in a header row are an error. */
export const HEADER_NAMES = {
  fullName:
    'Full name, Producer name, Name and surname, Name surname, Surname name, Ονοματεπώνυμο, ' +
    'Ονομ/νυμο, Ονομ/μο, Ον/μο, Ον/νυμο, Ονοματεπώνυμο παραγωγού, Επώνυμο όνομα, ' +
    'Επώνυμο και όνομα, Όνομα επώνυμο, Όνομα και επώνυμο, Ονοματεπώνυμο ή επωνυμία, Onomateponymo',
  businessName:
    'Business name, Company name, Legal name, Επωνυμία, Επωνυμία παραγωγού, Επωνυμία προμηθευτή',
  surname:
    'Surname, Last name, Family name, Επώνυμο, Επίθετο, Επώνυμο παραγωγού, Επώνυμο ή επωνυμία',
  firstName: 'First name, Given name, Forename, Μικρό όνομα',
  name: 'Name, Όνομα, Όνομα παραγωγού',
  vat:
    'VAT number, VAT no, VAT nr, VAT ID, VAT registration number, Producer VAT, ' +
    'Producer VAT number, AFM, ΑΦΜ, ΑΦΜ παραγωγού, ΑΦΜ προμηθευτή, Αριθμός φορολογικού μητρώου',
  taxOffice: 'Tax office, Tax authority, DOY, ΔΟΥ, Αρμόδια ΔΟΥ, Εφορία',
  address:
    'Address, Street address, Postal address, Διεύθυνση, Δ/νση, Διεύθυνση κατοικίας, Ταχ. διεύθυνση',
  email:
    'Email, Email address, Mail, Διεύθυνση email, Ηλεκτρονικό ταχυδρομείο, Ηλ. ταχυδρομείο, ' +
    'Ηλεκτρονική διεύθυνση, Ηλ. διεύθυνση',
  phone:
    'Phone, Phone number, Phone no, Telephone, Telephone number, Tel, Τηλέφωνο, Τηλ, ' +
    'Τηλέφωνο επικοινωνίας, Τηλ. επικοινωνίας, Αριθμός τηλεφώνου',
  mobile: 'Mobile, Mobile phone, Mobile number, Cell phone, Κινητό, Κινητό τηλέφωνο, Κιν',
  plate:
    'Plate, Plate number, Vehicle plate, Licence plate, License plate, Number plate, ' +
    'Αρ. κυκλοφορίας, Αριθμός κυκλοφορίας, Αριθ. κυκλοφορίας, Αρ. κυκλ., Πινακίδα, Πινακίδες, ' +
    'Αρ. πινακίδας, Πινακίδα οχήματος, Αρ. οχήματος',
  vatStatus: 'VAT status, VAT scheme, VAT regime, Καθεστώς ΦΠΑ, Καθ. ΦΠΑ',
  accountingCode:
    'Accounting code, Account code, Ledger code, Κωδικός λογιστηρίου, Κωδ. λογιστηρίου, ' +
    'Κωδικός λογιστικής, Κωδ. λογιστικής, Λογιστικός κωδικός',
};

/** Less specific headers, in order of preference. One applies only without a better column. */
export const FALLBACK_HEADER_NAMES = {
  name: 'Producer, Supplier name, Supplier, Farmer, Grower, Παραγωγός, Προμηθευτής',
  vat: 'VAT, Tax ID, Tax number, TIN',
  address: 'Street, Οδός, Έδρα, Village, Χωριό, Town, City, Πόλη',
  phone: 'Landline, Σταθερό, Σταθερό τηλέφωνο',
  plate: 'Vehicle, Όχημα',
  vatStatus: 'Καθεστώς, Κατηγορία ΦΠΑ',
  accountingCode:
    'Supplier code, Κωδικός προμηθευτή, Producer code, Κωδικός παραγωγού, Code, Κωδικός, Κωδ',
};
