import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import * as lineThunks from '../../../redux/builds/lineThunks';
import { resolveAddress } from '../../../redux/builds/storedItems';
import { removeItem, setPart } from '../../../redux/builds/thunks';
import { useEditBuild } from '../../components/builds/useEditBuild';
import { ROUTES } from '../../infrastructure/routes';

/** What the editor can do with the lines of the build. Where an action takes an item, its address is enough. */
export function useItemActions(buildId) {
  const editBuild = useEditBuild();
  const navigation = useNavigation();

  return useMemo(() => {
    const applyEdit = (createThunk, params) => editBuild(buildId, createThunk({ buildId, ...params }));
    const openScreen = (routeName, params) => navigation.navigate(routeName, { buildId, ...params });

    return {
      openPicker: ({ slot, position }, params) => openScreen(ROUTES.partPicker, { slot, position, ...params }),
      openDetail: ({ part, position }) => openScreen(ROUTES.partDetail, { partId: part.id, itemPosition: position }),
      openCustomPartForm: ({ slot, position }) => openScreen(ROUTES.customPart, { slot, position, isEditing: true }),
      choosePartForOtherItem: ({ id, name, priceJpy, uncheckedCategory }, items) =>
        openScreen(ROUTES.partPicker, {
          ...resolveAddress(items, uncheckedCategory),
          otherItemId: id,
          initialQuery: name,
          initialPriceJpy: priceJpy,
        }),
      openFillBuild: () => openScreen(ROUTES.fillBuild),
      openUpgrade: () => openScreen(ROUTES.upgrade),

      replacePart: ({ position }, part) => applyEdit(setPart, { part, position }),
      removeItem: ({ slot, position }) => applyEdit(removeItem, { slot, position }),
      setQuantity: (line, quantity) => applyEdit(lineThunks.setQuantity, { line, quantity }),
      setPrice: (line, priceJpy) => applyEdit(lineThunks.setLinePrice, { line, priceJpy }),
      setOwned: (line, isOwned) => applyEdit(lineThunks.setOwned, { line, isOwned }),

      addOtherItem: (fields) => applyEdit(lineThunks.addOtherItem, fields),
      updateOtherItem: (line, fields) => applyEdit(lineThunks.updateOtherItem, { line, ...fields }),
      removeOtherItem: (line) => applyEdit(lineThunks.removeOtherItem, { line }),
    };
  }, [buildId, editBuild, navigation]);
}
