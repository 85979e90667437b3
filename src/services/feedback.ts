import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '@/services/api/errors';

export type ToastType = 'success' | 'pending' | 'warning' | 'error';

/** A phone without a vibration motor rejects the haptic, which must not fail the action. */
const ignoreError = (): void => undefined;

function showToast(type: ToastType, message: string, haptic: NotificationFeedbackType): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
  notificationAsync(haptic).catch(ignoreError);
}

export function showSuccess(message: string): void {
  showToast('success', message, NotificationFeedbackType.Success);
}

export function showPending(): void {
  showToast('pending', 'Saved on your phone · it will send by itself', NotificationFeedbackType.Success);
}

export function showWarning(message: string): void {
  showToast('warning', message, NotificationFeedbackType.Warning);
}

export function showError(error: unknown): void {
  showToast('error', getErrorMessage(error), NotificationFeedbackType.Error);
}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}
