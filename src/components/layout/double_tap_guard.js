import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after it mounts, so that the second tap of a double
 * tap misses the content that the first one revealed. A new key restarts it.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timerId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, []);
  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
