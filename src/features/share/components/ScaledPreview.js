import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays `children` out at `contentWidth`, and shows them scaled to the available width. */
export function ScaledPreview({ contentWidth, children }) {
  const [width, setWidth] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const scale = width / contentWidth;

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height: contentHeight * scale }]}
    >
      <View
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        style={[styles.content, { width: contentWidth, transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { position: 'absolute', transformOrigin: 'top left' },
});
