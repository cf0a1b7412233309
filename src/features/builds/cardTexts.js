import dayjs from 'dayjs';

import { findItem } from '../../../redux/builds/buildItems';
import { shortenGpuChipset } from '../../../redux/catalog/derivedSpecs';
import { getBuildParts } from '../../../redux/compatibility/buildParts';
import { formatDate } from '../../infrastructure/formatters';
import { colors } from '../../infrastructure/theme';

/** Returns "Ryzen 7 9800X3D · RTX 5070 Ti". */
export function getMainPartsText(t, items) {
  const { cpu, gpu } = getBuildParts(items);
  const gpuName = gpu?.specs.chipset ? shortenGpuChipset(gpu.specs.chipset) : gpu?.name;
  const gpuQuantity = findItem(items, { slot: 'gpu', position: 0 })?.quantity;
  const gpuText = gpuQuantity > 1 ? `${gpuName} ×${gpuQuantity}` : gpuName;

  return [cpu?.name, gpuText].filter(Boolean).join(' · ') || t('builds.card.noMainParts');
}

/** Returns the lines below a card's total as `[{ text, icon, color }]`. */
export function getCardNotes(t, items, { boughtLineCount, purchaseLineCount }) {
  return [
    boughtLineCount > 0 && {
      text: t('builds.shopping.progress', { boughtLineCount, purchaseLineCount }),
      icon: 'cart-check',
      color: boughtLineCount === purchaseLineCount ? colors.pass : colors.textSecondary,
    },
    items.some((item) => item.isDiscontinued) && {
      text: t('builds.card.discontinued'),
      icon: 'archive-alert-outline',
      color: colors.warn,
    },
  ].filter(Boolean);
}

export function getUpdatedText(t, { updatedAt, today, language }) {
  const updateDate = dayjs(updatedAt);
  if (updateDate.isSame(today, 'day')) {
    return t('builds.card.updatedToday');
  }
  if (updateDate.add(1, 'day').isSame(today, 'day')) {
    return t('builds.card.updatedYesterday');
  }
  const style = updateDate.isSame(today, 'year') ? 'monthDay' : 'date';
  return t('builds.card.updatedOn', { date: formatDate(updatedAt, language, style) });
}
