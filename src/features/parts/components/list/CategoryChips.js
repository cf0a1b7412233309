import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORIES } from '../../../../../redux/catalog/categories';
import { Chip } from '../../../../components/ui/Chip';
import { ChipRow } from '../../../../components/ui/ChipRow';

// Leaves part of the previous chip visible, which shows that the row scrolls.
const SELECTED_CHIP_INSET = 96;

/** `category` is null for "All". */
export function CategoryChips({ category, onSelect }) {
  const { t } = useTranslation();
  const rowRef = useRef(null);
  const chipOffsetsRef = useRef(new Map());

  useEffect(() => {
    const chipOffset = chipOffsetsRef.current.get(category) ?? 0;
    rowRef.current.scrollTo({ x: Math.max(0, chipOffset - SELECTED_CHIP_INSET) });
  }, [category]);

  return (
    <ChipRow ref={rowRef} role="radiogroup" aria-label={t('parts.list.category')}>
      {[null, ...CATEGORIES].map((chipCategory) => (
        <Chip
          key={String(chipCategory)}
          role="radio"
          title={t(chipCategory ? `common.shortCategories.${chipCategory}` : 'parts.list.allCategories')}
          isSelected={chipCategory === category}
          onLayout={({ nativeEvent }) => chipOffsetsRef.current.set(chipCategory, nativeEvent.layout.x)}
          onPress={() => onSelect(chipCategory)}
        />
      ))}
    </ChipRow>
  );
}
