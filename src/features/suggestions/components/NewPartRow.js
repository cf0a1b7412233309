import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ItemSummary } from '../../../components/builds/ItemSummary';
import { Text } from '../../../components/ui/Text';
import { ROUTES } from '../../../infrastructure/routes';
import { colors } from '../../../infrastructure/theme';
import { createNewItem } from '../search/draft';

/** A part to buy with the reason for it. It opens the part's detail. */
export const NewPartRow = memo(function NewPartRow({ part, reason }) {
  const navigation = useNavigation();

  return (
    <ItemSummary
      item={createNewItem(part)}
      spokenNotes={[reason]}
      onPress={() => navigation.navigate(ROUTES.partDetail, { partId: part.id })}
    >
      <Text variant="caption" color={colors.textSecondary}>
        {reason}
      </Text>
    </ItemSummary>
  );
});
