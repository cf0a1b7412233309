import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartIllustration } from './illustrations/PartIllustration';
import { colors, radii } from '../../infrastructure/theme';

const DIMENSIONS_BY_SIZE = { medium: { width: 68, height: 56 }, small: { width: 56, height: 48 } };
const HORIZONTAL_PADDING = 2;

export const PartThumbnail = memo(function PartThumbnail({ part, size = 'medium' }) {
  const dimensions = DIMENSIONS_BY_SIZE[size];
  return (
    <View style={[styles.thumbnail, dimensions]}>
      <PartIllustration part={part} width={dimensions.width - 2 * HORIZONTAL_PADDING} />
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.input,
  },
});
