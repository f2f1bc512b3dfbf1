import { Pressable, View } from 'react-native';

import AppText from '../../basics/appText';
import Icon from '../../basics/icon';

const STATUS_ICONS = {
  synced: { name: 'cloud-check-outline', color: 'success' },
  syncing: { name: 'cloud-sync-outline', color: 'text' },
  pending: { name: 'cloud-upload-outline', color: 'warning' },
  offline: { name: 'cloud-off-outline', color: 'textSecondary' },
  error: { name: 'cloud-alert-outline', color: 'danger' },
};

/**
 * The sync indicator in the header of a tab.
 * @param {object} props
 * @param {keyof typeof STATUS_ICONS} props.status
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @returns {import('react').ReactNode}
 */
const SyncPill = ({ status, label, onPress }) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    className="min-h-12 max-w-[60%] justify-center active:opacity-70"
  >
    <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-white px-3 py-1">
      <Icon size={20} {...STATUS_ICONS[status]} />
      <AppText variant="detail" weight="bold" maxFontSizeMultiplier={1.1} className="shrink">
        {label}
      </AppText>
    </View>
  </Pressable>
);

export default SyncPill;
