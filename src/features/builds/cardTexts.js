import dayjs from 'dayjs';

import { shortenGpuChipset } from '../../../redux/catalog/derivedSpecs';
import { getBuildParts } from '../../../redux/compatibility/buildParts';
import { formatDate } from '../../infrastructure/formatters';

/** Returns "Ryzen 7 9800X3D · RTX 5070 Ti". */
export function getMainPartsText(t, items) {
  const { cpu, gpu } = getBuildParts(items);
  const gpuName = gpu?.specs.chipset ? shortenGpuChipset(gpu.specs.chipset) : gpu?.name;

  return [cpu?.name, gpuName].filter(Boolean).join(' · ') || t('builds.card.noMainParts');
}

export function getUpdatedText(t, { updatedAt, now, language }) {
  const updateDate = dayjs(updatedAt);
  if (updateDate.isSame(now, 'day')) {
    return t('builds.card.updatedToday');
  }
  if (updateDate.add(1, 'day').isSame(now, 'day')) {
    return t('builds.card.updatedYesterday');
  }
  const style = updateDate.isSame(now, 'year') ? 'monthDay' : 'date';
  return t('builds.card.updatedOn', { date: formatDate(updatedAt, language, style) });
}
