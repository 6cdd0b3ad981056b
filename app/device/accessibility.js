import { AccessibilityInfo } from 'react-native';

export const usesScreenReader = () => AccessibilityInfo.isScreenReaderEnabled();

/** A phone's Modal has no name. */
export function nameDialogAround() {}
