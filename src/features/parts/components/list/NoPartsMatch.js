import countBy from 'lodash/countBy';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';

const MAX_CATEGORY_BUTTON_COUNT = 3;

/** Returns `[category, matchCount]` pairs, best match first, if the query matches only outside the chosen category. */
function getOtherCategoryMatches({ options, queryMatches }) {
  const matchCounts = countBy(queryMatches, (part) => part.category);
  if (options.category === null || matchCounts[options.category]) {
    return [];
  }
  return Object.entries(matchCounts);
}

function getMessage(t, { queryMatches }, otherCategoryMatches) {
  if (otherCategoryMatches.length > 0) {
    const categoryNames = otherCategoryMatches.map(([category]) => t(`common.categories.${category}`));
    return t('parts.empty.otherCategories', { categories: categoryNames.join(t('common.listSeparator')) });
  }
  return t(queryMatches.length > 0 ? 'parts.empty.filteredOut' : 'parts.empty.unknownQuery');
}

/** `children` are further buttons. */
export function NoPartsMatch({ listing, children }) {
  const { t } = useTranslation();
  const otherCategoryMatches = getOtherCategoryMatches(listing);
  const linkedMatches = listing.isCategoryLocked ? [] : otherCategoryMatches.slice(0, MAX_CATEGORY_BUTTON_COUNT);

  return (
    <EmptyState icon="magnify" title={t('parts.empty.title')} message={getMessage(t, listing, otherCategoryMatches)}>
      {linkedMatches.map(([category, count]) => (
        <Button
          key={category}
          variant="tinted"
          title={t('parts.empty.showCategory', { category: t(`common.categories.${category}`), count })}
          onPress={() => listing.selectCategory(category)}
        />
      ))}
      {children}
      <Button variant="secondary" title={t('parts.empty.clearFilters')} onPress={listing.clearFilters} />
    </EmptyState>
  );
}
