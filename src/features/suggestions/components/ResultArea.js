import { StyleSheet, View } from 'react-native';

/** Dims the result while the budget is invalid, since it then belongs to the previous budget. */
export function ResultArea({ isStale, children }) {
  return <View style={[styles.area, isStale && styles.stale]}>{children}</View>;
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  stale: { opacity: 0.4 },
});
