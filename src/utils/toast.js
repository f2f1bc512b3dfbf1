import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_TIMES_MS = { success: 3000, info: 4000, error: 7000 };

/**
 * Shows a message at the top of the screen, clear of the main action and the keyboard.
 * @param {string} message Translated text.
 * @param {'success' | 'info' | 'error'} [type]
 */
export const showToast = (message, type = 'success') => {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_TIMES_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
};
