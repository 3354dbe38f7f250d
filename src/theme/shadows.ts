import { StyleSheet } from 'react-native';

export const shadows = StyleSheet.create({
  /** Cards and fields. */
  low: { boxShadow: '0 2px 8px rgba(30, 26, 22, 0.06)' },
  /** Elements above scrolling content, the map or the camera. */
  high: { boxShadow: '0 6px 20px rgba(30, 26, 22, 0.14)' },
});
