import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { removeItem, setMemoryQuantity, setPart, setPriceOverride } from '../../../redux/builds/thunks';
import { ROUTES } from '../../infrastructure/routes';

/** What the editor can do with an item of the build, given the item or only its `{ slot, position }`. */
export function useItemActions(buildId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useMemo(
    () => ({
      openPicker: ({ slot, position }, { isCompatibleOnly = false } = {}) =>
        navigation.navigate(ROUTES.partPicker, { buildId, slot, position, isCompatibleOnly }),
      openDetail: ({ part, position }) =>
        navigation.navigate(ROUTES.partDetail, { buildId, partId: part.id, itemPosition: position }),
      openCustomPartForm: ({ slot, position }) =>
        navigation.navigate(ROUTES.customPart, { buildId, slot, position, isEditing: true }),
      replacePart: ({ position }, part) => dispatch(setPart({ buildId, part, position })),
      removeItem: ({ slot, position }) => dispatch(removeItem({ buildId, slot, position })),
      setMemoryQuantity: (quantity) => dispatch(setMemoryQuantity({ buildId, quantity })),
      setPriceOverride: ({ slot, position }, priceOverrideJpy) =>
        dispatch(setPriceOverride({ buildId, slot, position, priceOverrideJpy })),
    }),
    [buildId, dispatch, navigation],
  );
}
