import { hasPermission } from '@kantari/core';

import AdminSettingsScreen from '../screens/admin/adminSettings';
import CompanyFormScreen from '../screens/admin/companyForm';
import CrateWeightsScreen from '../screens/admin/crateWeights';
import InviteUserScreen from '../screens/admin/inviteUser';
import ProducerImportScreen from '../screens/admin/producerImport';
import ProductFormScreen from '../screens/admin/productForm';
import ProductsScreen from '../screens/admin/products';
import UsersScreen from '../screens/admin/users';
import ChoosePasswordScreen from '../screens/auth/choosePassword';
import ChooseServerScreen from '../screens/auth/chooseServer';
import SignInScreen from '../screens/auth/signIn';
import ExportScreen from '../screens/exports/export';
import ChangePasswordScreen from '../screens/menu/changePassword';
import LanguageScreen from '../screens/menu/language';
import ProducerFormScreen from '../screens/producers/producerForm';
import ProducersScreen from '../screens/producers/producers';
import CorrectionScreen from '../screens/receipts/correction';
import PhotoViewerScreen from '../screens/receipts/photoViewer';
import ReceiptDetailScreen from '../screens/receipts/receiptDetail';
import ReceiptPdfScreen from '../screens/receipts/receiptPdf';
import VoidReceiptScreen from '../screens/receipts/voidReceipt';
import FirstSyncScreen from '../screens/startup/firstSync';
import BinEntryScreen from '../screens/weighing/binEntry';
import EditDraftScreen from '../screens/weighing/editDraft';
import NewReceiptScreen from '../screens/weighing/newReceipt';
import ReviewScreen from '../screens/weighing/review';
import WeighingScreen from '../screens/weighing/weighing';
import TabNavigator from './TabNavigator';

const SIGNED_OUT_SCREENS = {
  SignIn: SignInScreen,
  ChoosePassword: ChoosePasswordScreen,
  ChooseServer: ChooseServerScreen,
  Language: LanguageScreen,
};

const SCREENS_BY_PERMISSION = {
  view: {
    Tabs: TabNavigator,
    ReceiptDetail: ReceiptDetailScreen,
    ReceiptPdf: ReceiptPdfScreen,
    PhotoViewer: PhotoViewerScreen,
    ChangePassword: ChangePasswordScreen,
    Language: LanguageScreen,
  },
  weigh: {
    NewReceipt: NewReceiptScreen,
    Weighing: WeighingScreen,
    BinEntry: BinEntryScreen,
    EditDraft: EditDraftScreen,
    Review: ReviewScreen,
    Correction: CorrectionScreen,
    VoidReceipt: VoidReceiptScreen,
    Producers: ProducersScreen,
    ProducerForm: ProducerFormScreen,
  },
  export: {
    Export: ExportScreen,
  },
  administer: {
    AdminSettings: AdminSettingsScreen,
    CompanyForm: CompanyFormScreen,
    Products: ProductsScreen,
    ProductForm: ProductFormScreen,
    CrateWeights: CrateWeightsScreen,
    Users: UsersScreen,
    InviteUser: InviteUserScreen,
    ProducerImport: ProducerImportScreen,
  },
};

/**
 * A screen that the role may not use is not registered, so nothing can navigate to it.
 * @param {{role: string | undefined, isFirstSyncComplete: boolean}} session
 * @returns {[string, import('react').ComponentType][]} Names and screens, the initial one first.
 */
export const listRoutes = ({ role, isFirstSyncComplete }) => {
  if (!role) return Object.entries(SIGNED_OUT_SCREENS);
  if (!isFirstSyncComplete) return [['FirstSync', FirstSyncScreen]];
  return Object.entries(SCREENS_BY_PERMISSION)
    .filter(([permission]) => hasPermission(role, permission))
    .flatMap(([, screens]) => Object.entries(screens));
};
